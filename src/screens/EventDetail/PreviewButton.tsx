import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import type { EventDetail } from '../../api';
import { Button } from '../../components';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';

/** Opens `previewUrl`, because the page at `url` would show the owner which gifts are reserved. */
export function PreviewButton({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const showError = useErrorToast();
  const isOffline = useIsOffline();

  return (
    <Button
      label={t('link.preview')}
      variant="link"
      size="small"
      disabled={isOffline}
      onPress={() => Linking.openURL(event.previewUrl).catch(showError)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Cancels the button's padding, which aligns the label with the card's content.
  button: { marginHorizontal: -spacing.sm },
});
