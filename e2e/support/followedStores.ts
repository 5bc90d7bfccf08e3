import { listStores, updateStoreFollow } from '../../src/api';
import type { TestAccount } from './accounts';

export async function followStores({ client }: TestAccount, ...names: string[]): Promise<void> {
  const { data: stores } = await listStores({ client });
  for (const store of stores.filter(({ name }) => names.includes(name))) {
    await updateStoreFollow({ client, path: { store_id: store.id }, body: { followed: true } });
  }
}
