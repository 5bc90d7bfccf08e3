import { useLayoutEffect } from 'react';
import { getDeviceLanguage, i18n } from '../../locales';
import { useAccount } from './useAccount';

/** Uses the device language until the account has loaded. */
export function useAccountLanguage(): void {
  const language = useAccount().data?.locale;

  useLayoutEffect(() => {
    i18n.changeLanguage(language ?? getDeviceLanguage());
  }, [language]);
}

export function useDeviceLanguage(): void {
  useLayoutEffect(() => {
    i18n.changeLanguage(getDeviceLanguage());
  }, []);
}
