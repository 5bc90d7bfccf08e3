import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '../../components';
import { createStyles, radii, spacing } from '../../libs/theme';
import { usePlatform } from '../../services/platform';

/** Reads the permission again when the user returns from the system settings. */
function usePushPermission() {
  const { pushGateway } = usePlatform();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  }).data;
}

export function PermissionDeniedCard() {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { pushGateway } = usePlatform();
  const permission = usePushPermission();

  if (permission !== 'denied') {
    return null;
  }
  return (
    <View style={styles.card}>
      <Icon name="notifications-off-outline" color="accentText" />
      <View style={styles.texts}>
        <Text weight="semibold">{t('notifications.denied.title')}</Text>
        <Text variant="metadata">{t('notifications.denied.message')}</Text>
        <Button
          label={t('notifications.denied.action')}
          variant="link"
          size="small"
          onPress={() => pushGateway.openSettings()}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
}));
