import { TextInput } from 'react-native';
import { createRecordingPushGateway } from '../dev/services/pushGateway';
import { createFakeShareReceiver } from '../dev/services/shareReceiver';
import { unencryptedTokenStorage } from '../dev/services/tokenStorage';
import type {
  DatePickerProps,
  PhotoPicker,
  PlatformServices,
  ShareSheet,
} from '../src/services/platform';
import { createFakeBilling } from './fakeBilling';

/** Tests pick a date with `fireEvent.changeText(screen.getByTestId('date-picker'), date)`. */
function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput testID="date-picker" value={value ?? ''} onChangeText={onChange} />;
}

export function createFakeServices() {
  const shareSheet: ShareSheet = { shareLink: jest.fn(), shareFile: jest.fn() };
  const photoPicker: PhotoPicker = { pickPhoto: jest.fn(async () => null) };

  return {
    apiUrl: 'https://api.test',
    tokenStorage: unencryptedTokenStorage,
    pushGateway: createRecordingPushGateway(),
    billing: createFakeBilling(),
    shareReceiver: createFakeShareReceiver(),
    shareSheet: jest.mocked(shareSheet),
    DatePicker: FakeDatePicker,
    photoPicker: jest.mocked(photoPicker),
  } satisfies PlatformServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
