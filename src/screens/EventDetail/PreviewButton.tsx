import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../api';
import { Button } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useOpenUrl } from '../../libs/hooks/useOpenUrl';
import { spacing } from '../../libs/theme';

/** Opens `previewUrl`, because the page at `url` would show the owner which gifts are reserved. */
export function PreviewButton({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const openUrl = useOpenUrl();
  const isOffline = useIsOffline();

  return (
    <Button
      label={t('link.preview')}
      variant="link"
      size="small"
      disabled={isOffline}
      onPress={() => openUrl(event.previewUrl)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the button's padding, which aligns the label with the card's content.
  button: { marginHorizontal: -spacing.sm },
});
