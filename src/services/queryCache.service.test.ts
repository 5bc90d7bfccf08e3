import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createPersistOptions, createQueryClient } from './queryCache.service';

async function persistAndRestoreQueries(queryClient: QueryClient) {
  const options = createPersistOptions('owner@example.com');
  await persistQueryClientSave({ ...options, queryClient });
  return (await options.persister.restoreClient())?.clientState.queries ?? [];
}

test('an oversized cache keeps the most recently updated queries that fit', async () => {
  const queryClient = createQueryClient();
  const addQuery = (name: string, characterCount: number, ageMs: number) =>
    queryClient.setQueryData([name], 'x'.repeat(characterCount), { updatedAt: Date.now() - ageMs });
  addQuery('old small', 100, 3000);
  addQuery('old large', 600_000, 2000);
  addQuery('new large', 600_000, 1000);

  const queries = await persistAndRestoreQueries(queryClient);

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['new large'], ['old small']]);
});

test('a long list keeps its first ten pages', async () => {
  const queryClient = createQueryClient();
  const firstTen = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
  queryClient.setQueryData(['list'], { pages: [...firstTen, 11], pageParams: [...firstTen, 11] });

  const [query] = await persistAndRestoreQueries(queryClient);

  expect(query?.state.data).toEqual({ pages: firstTen, pageParams: firstTen });
});
