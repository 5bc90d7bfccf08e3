import { screen } from '@testing-library/react-native';
import type { ItemDetail, PriceHistory } from '../src/api';
import { buildItem } from './itemFactories';
import { renderApp } from './renderApp';
import { InMemoryServer } from './server';
import { buildPriceHistory } from './trackingFactories';

export async function renderItemDetail(
  itemFields: Partial<ItemDetail> = {},
  historyFields: Partial<PriceHistory> = {},
  server = new InMemoryServer(),
) {
  const item = buildItem(itemFields);
  server.state.items = [item];
  server.state.priceHistories[item.id] = buildPriceHistory(historyFields);
  const app = await renderApp({ server, path: `items/${item.id}` });
  await screen.findByRole('heading', { name: item.title });
  return { ...app, item };
}
