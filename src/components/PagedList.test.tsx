import { FlashList } from '@shopify/flash-list';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../locales';
import { PagedList } from './PagedList';
import { Text } from './Text';
import { ToastProvider } from './ToastProvider';

function renderList(queryState: object) {
  const query = {
    hasNextPage: true,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
    refetch: jest.fn(),
    ...queryState,
  };
  render(
    <PagedList query={query} data={['Lamp']} renderItem={({ item }) => <Text>{item}</Text>} />,
    { wrapper: ToastProvider },
  );
  query.fetchNextPage.mockClear();
  return query;
}

test.each([
  [{}, 1],
  [{ hasNextPage: false }, 0],
  [{ isFetchingNextPage: true }, 0],
  [{ isFetchNextPageError: true }, 0],
])('with %j, reaching the end requests %d pages', (queryState, expectedCallCount) => {
  const query = renderList(queryState);

  screen.UNSAFE_getByType(FlashList).props.onEndReached();

  expect(query.fetchNextPage).toHaveBeenCalledTimes(expectedCallCount);
});

test('a failed page can be retried', () => {
  const query = renderList({ isFetchNextPageError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
