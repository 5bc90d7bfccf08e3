import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { createStyles, radii, spacing } from '../../libs/theme';

export function PlansUnavailable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles();
  const isOffline = useIsOffline();

  return (
    <View style={styles.card}>
      <Text variant="control" align="center">
        {t('unavailable.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t(isOffline ? 'common:offline.message' : 'unavailable.message')}
      </Text>
      {!isOffline && (
        <Button
          label={t('common:actions.retry')}
          variant="outline"
          size="small"
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  retryButton: { alignSelf: 'center', marginTop: spacing.sm },
}));
