import timers from 'node:timers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { clearPersistedQueries } from '../src/services/queryCache.service';
import { resetAppState } from './appState';
import { FakeWebSocket } from './fakeWebSocket';
import { resetNetwork } from './network';

configure({ asyncUtilTimeout: 10_000 });

// React Query's garbage collection timers outlive a test and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => timers.setTimeout(callback, delay).unref(),
  clearTimeout: timer => timers.clearTimeout(Number(timer)),
  setInterval: (callback, delay) => timers.setInterval(callback, delay).unref(),
  clearInterval: timer => timers.clearInterval(Number(timer)),
});

Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  // The whole app runs, so requests and storage reads update it between a test's steps. Tests
  // await what the user sees, and React's warning about updates outside act() does not apply.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  FakeWebSocket.instances = [];
  resetAppState();
  resetNetwork();
  // Also cancels a throttled cache write of the previous test.
  await clearPersistedQueries();
  await AsyncStorage.clear();
});
