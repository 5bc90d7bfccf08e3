import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { clearPersistedQueries } from '../src/services/queryCache.service';
import { FakeWebSocket } from './fakeWebSocket';
import { resetNetwork } from './network';

configure({ asyncUtilTimeout: 10_000 });

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  // The whole app runs, so requests and storage reads update it between a test's steps. Tests
  // await what the user sees, and React's warning about updates outside act() does not apply.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  FakeWebSocket.instances = [];
  resetNetwork();
  // Also cancels a throttled cache write of the previous test.
  await clearPersistedQueries();
  await AsyncStorage.clear();
});
