import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail } from '../../api';
import { Button, Text, useShowToast } from '../../components';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { createStyles, radii, spacing } from '../../libs/theme';
import { usePlatform } from '../../services/platform';
import { PreviewButton } from './PreviewButton';

const URL_SCHEME = /^https?:\/\//;

export function LinkCard({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { shareSheet } = usePlatform();
  const showToast = useShowToast();
  const showErrorToast = useErrorToast();
  const { url, title } = event;

  const copyLink = () => {
    Clipboard.setString(url);
    showToast({ message: t('toasts.linkCopied') });
  };

  return (
    <View style={styles.card}>
      <View style={styles.linkRow}>
        <View style={styles.texts}>
          <Text variant="metadata" color="textSecondary">
            {t('link.caption')}
          </Text>
          <Text weight="semibold" numberOfLines={1}>
            {url.replace(URL_SCHEME, '')}
          </Text>
        </View>
        <PreviewButton event={event} />
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('link.share')}
          icon="share-outline"
          size="small"
          onPress={() => shareSheet.shareLink({ url, title }).catch(showErrorToast)}
          style={styles.button}
        />
        <Button
          label={t('link.copy')}
          icon="copy-outline"
          variant="outline"
          size="small"
          onPress={copyLink}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: 10, padding: 14, borderRadius: radii.card, backgroundColor: colors.surface },
  linkRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
}));
