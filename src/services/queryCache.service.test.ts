import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createPersistOptions, createQueryClient } from './queryCache.service';

test('an oversized cache keeps the most recently updated queries that fit', async () => {
  const options = createPersistOptions('owner@example.com');
  const queryClient = createQueryClient();
  const addQuery = (name: string, characterCount: number, ageMs: number) =>
    queryClient.setQueryData([name], 'x'.repeat(characterCount), { updatedAt: Date.now() - ageMs });
  addQuery('old small', 100, 3000);
  addQuery('old large', 600_000, 2000);
  addQuery('new large', 600_000, 1000);

  await persistQueryClientSave({ ...options, queryClient });

  const restored = await options.persister.restoreClient();
  expect(restored?.clientState.queries.map(({ queryKey }) => queryKey)).toEqual([
    ['new large'],
    ['old small'],
  ]);
});
