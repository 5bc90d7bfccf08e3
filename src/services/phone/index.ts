import Config from 'react-native-config';
import type { PlatformServices } from '../platform';
import { StoreBilling } from './billing.service';
import { libraryPhotoPicker } from './photoPicker.service';
import { NotifeePushGateway } from './push.service';
import { shareMenuReceiver } from './shareReceiver.service';
import { systemShareSheet } from './shareSheet.service';
import { SystemDatePicker } from './SystemDatePicker';
import { keychainTokenStorage } from './tokenStorage.service';

export function createPhoneServices(): PlatformServices {
  if (!Config.API_URL) {
    throw new Error('API_URL is missing. Copy .env.example to .env and rebuild the app.');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    tokenStorage: keychainTokenStorage,
    pushGateway: new NotifeePushGateway(),
    billing: new StoreBilling(),
    shareReceiver: shareMenuReceiver,
    shareSheet: systemShareSheet,
    DatePicker: SystemDatePicker,
    photoPicker: libraryPhotoPicker,
  };
}
