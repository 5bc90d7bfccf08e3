import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components';
import { spacing } from '../../libs/theme';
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
  const { pushGateway } = usePlatform();
  const permission = usePushPermission();

  if (permission !== 'denied') {
    return null;
  }
  return (
    <View style={styles.card}>
      <Notice
        icon="notifications-off-outline"
        title={t('notifications.denied.title')}
        message={t('notifications.denied.message')}
        action={{
          label: t('notifications.denied.action'),
          onPress: () => pushGateway.openSettings(),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});
