import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../libs/hooks/useAnnouncement';
import { useIsOffline } from '../libs/hooks/useIsOffline';
import { createStyles, spacing } from '../libs/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  useAnnouncement(isOffline && isFocused ? t('offline.banner') : undefined);

  if (!isOffline) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="background" />
      <Text variant="label" color="background" role="status" style={styles.message}>
        {t('offline.banner')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
