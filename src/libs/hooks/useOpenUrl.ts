import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowToast } from '../../components/ToastProvider';

/** Returns a function that opens `url` outside the app, and shows a toast when that fails. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return async url => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({ message: t('openFailed'), tone: 'danger' });
    }
  };
}
