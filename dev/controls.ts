import type { FakeBilling } from '../test/fakeBilling';
import type { RecordingPushGateway } from './services/pushGateway';
import type { FakeShareReceiver } from './services/shareReceiver';

/**
 * The stand-ins, for Playwright and the developer console, for example
 * `wishfallDev.shareReceiver.receive('https://…')` or `wishfallDev.billing.outcome = 'pending'`.
 */
interface DevControls {
  billing: FakeBilling;
  pushGateway: RecordingPushGateway;
  shareReceiver: FakeShareReceiver;
}

declare global {
  var wishfallDev: DevControls;
}
