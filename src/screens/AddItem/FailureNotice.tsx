import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FetchFailure } from '../../api';
import { Button, Icon, Text } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { createStyles, radii, spacing } from '../../libs/theme';

const EXPLANATIONS = {
  blocked: 'blocked',
  robots_disallowed: 'blocked',
  not_found: 'notFound',
  timeout: 'unavailable',
  rate_limited: 'unavailable',
  server_error: 'unavailable',
  unreachable: 'unreachable',
  address_not_public: 'unreachable',
  invalid_url: 'notProduct',
  too_many_redirects: 'notProduct',
  too_large: 'notProduct',
  unsupported_content: 'notProduct',
} as const satisfies Record<FetchFailure, string>;

interface FailureNoticeProps {
  failure: FetchFailure;
  onRetry(): void;
}

export function FailureNotice({ failure, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation(['addItem', 'common']);
  const styles = useStyles();
  const isOffline = useIsOffline();
  const explanation = EXPLANATIONS[failure];
  const isTemporary = explanation === 'unavailable' || explanation === 'unreachable';

  return (
    <View style={styles.notice}>
      <Icon name="information-circle" size={22} color="accentText" />
      <View style={styles.texts}>
        <Text role="alert" weight="semibold">
          {t(`failure.${explanation}`)}
        </Text>
        <Text>{t('failure.advice')}</Text>
        {isTemporary && (
          <Button
            label={t('common:actions.retry')}
            variant="link"
            size="small"
            disabled={isOffline}
            onPress={onRetry}
            style={styles.retryButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1, gap: spacing.xs },
  retryButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.md },
}));
