import { Linking } from 'react-native';

import { useLanguage } from '../../locales';
import { usePlatform } from '../../services/platform';
import { useErrorToast } from './useErrorToast';

export function useOpenLegalPage(): (page: 'terms' | 'privacy') => Promise<void> {
  const { apiUrl } = usePlatform();
  const language = useLanguage();
  const showError = useErrorToast();

  return async page => {
    try {
      await Linking.openURL(`${apiUrl}/${page}?lang=${language}`);
    } catch (error) {
      showError(error);
    }
  };
}
