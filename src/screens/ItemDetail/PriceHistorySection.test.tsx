import { screen, waitFor } from '@testing-library/react-native';
import { renderItemDetail } from '../../../test/renderItemDetail';
import { InMemoryServer } from '../../../test/server';
import { buildPriceChange } from '../../../test/trackingFactories';
import type { PriceHistory } from '../../api';

const changes = [
  buildPriceChange(80, '120.00'),
  buildPriceChange(60, '100.00'),
  buildPriceChange(20, '100.00', false),
  buildPriceChange(10, '80.00'),
];

const UNTRACKED_HISTORY: Partial<PriceHistory> = {
  status: 'untracked',
  canCheckAgain: true,
  lastCheckedAt: null,
  changes: [],
};

test('summarizes the selected range for screen readers', async () => {
  const { user } = await renderItemDetail({}, { changes });
  await screen.findByRole('img', { name: /Latest price 80\szł, lowest 80\szł, highest 120\szł/ });

  await user.press(screen.getByRole('radio', { name: '1 month' }));

  expect(screen.getByRole('img', { name: /lowest 80\szł, highest 100\szł/ })).toBeVisible();
});

test('lists each change, newest first', async () => {
  await renderItemDetail({}, { changes });

  const labels = await screen.findAllByText(/^(Down|Up|Sold out|Back in stock|First price)/);

  expect(labels.map(label => label.children.join('').replace(/\s/g, ' '))).toEqual([
    'Down 20 zł',
    'Back in stock',
    'Sold out',
    'Down 20 zł',
    'First price',
  ]);
});

test('shows earlier changes on request', async () => {
  const earlierChange = buildPriceChange(90, '110.00');
  const { user } = await renderItemDetail({}, { changes: [earlierChange, ...changes] });

  await user.press(await screen.findByRole('button', { name: 'Show earlier changes' }));

  expect(screen.getAllByRole('listitem')).toHaveLength(6);
});

const firstChange = buildPriceChange(0, '100.00');

test.each<[string | RegExp, Partial<PriceHistory>]>([
  [
    'First price recorded. Next check tomorrow.',
    { changes: [firstChange], lastCheckedAt: firstChange.checkedAt },
  ],
  [/^The price hasn’t changed since/, {}],
  ['The lowest price since you saved it.', { changes }],
  [
    '15 zł above the lowest price we’ve seen.',
    { changes: [...changes, buildPriceChange(1, '95.00')] },
  ],
  ['Waiting for a restock', { changes: [buildPriceChange(3, null, false)] }],
  ['The last check failed', { status: 'retrying' }],
  ['Tracking stopped', { status: 'stopped' }],
  ['Daily checks are paused', { status: 'paused' }],
  ['Price not tracked for this store', UNTRACKED_HISTORY],
])('says %s', async (text, history) => {
  await renderItemDetail({}, history);

  expect(await screen.findByText(text)).toBeVisible();
});

test('loads the history on retry after an error', async () => {
  const server = new InMemoryServer();
  const recover = server.fail('GET', '/items/{item_id}/prices');
  const { user } = await renderItemDetail({}, {}, server);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  recover();
  await user.press(retryButton);

  expect(await screen.findByRole('img', { name: /^Price chart/ })).toBeVisible();
});

describe('Check again', () => {
  test('shows the chart when the price is read', async () => {
    const { user } = await renderItemDetail({ priceTracked: false }, UNTRACKED_HISTORY);

    await user.press(await screen.findByRole('button', { name: 'Check again' }));

    expect(await screen.findByRole('img', { name: /^Price chart/ })).toBeVisible();
  });

  test('asks for the notification permission and stores the token', async () => {
    const { server, user } = await renderItemDetail({ priceTracked: false }, UNTRACKED_HISTORY);

    await user.press(await screen.findByRole('button', { name: 'Check again' }));

    await waitFor(() =>
      expect(server.state.account).toMatchObject({ pushToken: 'dev-push-token' }),
    );
  });

  test('explains a failure', async () => {
    const { server, user } = await renderItemDetail({ priceTracked: false }, UNTRACKED_HISTORY);
    server.fail('POST', '/items/{item_id}/check', { status: 409, code: 'price_unavailable' });

    await user.press(await screen.findByRole('button', { name: 'Check again' }));

    expect(await screen.findByText(/^We still can’t read the price/)).toBeVisible();
  });
});
