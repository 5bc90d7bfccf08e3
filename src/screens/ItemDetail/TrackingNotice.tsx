import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrackingStatus } from '../../api';
import { Button, FieldMessage, Icon, type IconName, Text, useShowToast } from '../../components';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useCheckItemAgain } from '../../libs/hooks/usePrices';
import { useRequestPushPermission } from '../../libs/hooks/usePushPermission';
import { createStyles, radii, spacing } from '../../libs/theme';

type NoticeKind = Exclude<TrackingStatus, 'active'> | 'awaitingPrice';

const ICONS: Record<NoticeKind, IconName> = {
  untracked: 'eye-off-outline',
  unsupported: 'eye-off-outline',
  stopped: 'alert-circle-outline',
  retrying: 'time-outline',
  paused: 'pause-circle-outline',
  awaitingPrice: 'cube-outline',
};

type TrackingNoticeProps = { itemId: string; kind: NoticeKind; canCheckAgain: boolean };

/** Explains why the chart is missing or is not being extended. */
export function TrackingNotice({ itemId, kind, canCheckAgain }: TrackingNoticeProps) {
  const { t } = useTranslation('item');
  const styles = useStyles();
  const isWarning = kind === 'stopped';

  return (
    <View style={[styles.card, isWarning && styles.warningCard]}>
      <View style={styles.explanation}>
        <Icon name={ICONS[kind]} color={isWarning ? 'accentText' : 'textSecondary'} />
        <View style={styles.texts}>
          <Text weight="semibold">{t(`tracking.${kind}.title`)}</Text>
          <Text variant="metadata" color="textSecondary">
            {t(`tracking.${kind}.message`)}
          </Text>
        </View>
      </View>
      {canCheckAgain && <CheckAgainButton itemId={itemId} />}
    </View>
  );
}

function CheckAgainButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation('item');
  const getErrorMessage = useErrorMessage('item');
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const requestPushPermission = useRequestPushPermission();
  const checkAgain = useCheckItemAgain(itemId, () => {
    showToast({ message: t('toasts.trackingStarted') });
    requestPushPermission({ priceTracked: true });
  });

  return (
    <>
      <Button
        label={t('tracking.checkAgain')}
        icon="refresh"
        variant="outline"
        size="small"
        disabled={isOffline}
        pending={checkAgain.isPending}
        onPress={() => checkAgain.mutate()}
      />
      {checkAgain.error && (
        <FieldMessage tone="danger" message={getErrorMessage(checkAgain.error)} />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.md, padding: 14, borderRadius: radii.card, backgroundColor: colors.surface },
  warningCard: { backgroundColor: colors.accentSurface },
  explanation: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
