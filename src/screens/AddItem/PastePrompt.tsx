import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import { EmptyState, useShowToast } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';

export function PastePrompt({ onPaste }: { onPaste: (text: string) => void }) {
  const { t } = useTranslation('addItem');
  const isOffline = useIsOffline();
  const showToast = useShowToast();

  const pasteLink = async () => {
    // The system can deny access to the clipboard, which leaves nothing to paste either.
    const text = await Clipboard.getString().catch(() => '');
    if (text.trim()) {
      onPaste(text);
    } else {
      showToast({ message: t('link.clipboardEmpty') });
    }
  };

  return (
    <EmptyState
      icons={['share-outline', 'link', 'pricetag']}
      title={t('prompt.title')}
      message={t('prompt.message')}
      action={{
        label: t('prompt.paste'),
        icon: 'clipboard-outline',
        variant: 'secondary',
        disabled: isOffline,
        onPress: pasteLink,
      }}
    />
  );
}
