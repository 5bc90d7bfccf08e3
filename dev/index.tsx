import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { App } from '../src/App';
import { fontFamilies } from '../src/libs/theme';
import type { PlatformServices } from '../src/services/platform';
import { createFakeBilling } from '../test/fakeBilling';
import { CalendarDatePicker } from './services/CalendarDatePicker';
import { previewPhotoPicker } from './services/photoPicker';
import { createRecordingPushGateway } from './services/pushGateway';
import { createFakeShareReceiver } from './services/shareReceiver';
import { previewShareSheet } from './services/shareSheet';
import { signInShortcuts } from './services/signInShortcuts';
import { unencryptedTokenStorage } from './services/tokenStorage';

const FONTS = {
  [fontFamilies.regular]: require('../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../assets/fonts/Inter-Bold.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

/** Opening the preview at `/?share=<text>` simulates a cold start from the share sheet. */
const launchText = new URLSearchParams(globalThis.location?.search).get('share');

globalThis.wishfallDev = {
  billing: createFakeBilling(),
  pushGateway: createRecordingPushGateway(),
  shareReceiver: createFakeShareReceiver(launchText),
};

const services: PlatformServices = {
  ...globalThis.wishfallDev,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
  tokenStorage: unencryptedTokenStorage,
  shareSheet: previewShareSheet,
  DatePicker: CalendarDatePicker,
  photoPicker: previewPhotoPicker,
  signInShortcuts,
};

function DevApp() {
  const [areFontsLoaded] = useFonts(FONTS);
  return areFontsLoaded ? <App services={services} /> : null;
}

registerRootComponent(DevApp);
