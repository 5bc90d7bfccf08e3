import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import { PRO_PRODUCT_IDS } from '../../services/proProducts';

function createServicesWithUnfinishedPurchase() {
  const services = createFakeServices();
  services.billing.deliverPurchase(PRO_PRODUCT_IDS.yearly, 'account-1');
  return services;
}

test('an unfinished purchase is submitted and finished at launch', async () => {
  const { server, services } = await renderApp({
    services: createServicesWithUnfinishedPurchase(),
  });

  await waitFor(() => expect(services.billing.unfinishedPurchases).toEqual([]));
  expect(server.state.account.plan).toBe('pro');
});

test('a purchase stays unfinished until the server accepts it after a reconnect', async () => {
  const server = new InMemoryServer();
  const endFailure = server.fail('POST', '/billing/purchases', 'network_error');
  const { services } = await renderApp({
    server,
    services: createServicesWithUnfinishedPurchase(),
  });
  await waitFor(() => expect(server.getRequests('POST', '/billing/purchases')).toHaveLength(1));
  await setOffline(true);
  expect(services.billing.unfinishedPurchases).toHaveLength(1);

  endFailure();
  await setOffline(false);

  await waitFor(() => expect(services.billing.unfinishedPurchases).toEqual([]));
});
