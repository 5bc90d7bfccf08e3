import { useLanguage } from '../../locales';
import { usePlatform } from '../../services/platform';
import { useOpenUrl } from './useOpenUrl';

export function useOpenLegalPage(): (page: 'terms' | 'privacy') => void {
  const { apiUrl } = usePlatform();
  const language = useLanguage();
  const openUrl = useOpenUrl();

  return page => openUrl(`${apiUrl}/${page}?lang=${language}`);
}
