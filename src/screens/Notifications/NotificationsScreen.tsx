import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InboxAlert } from '../../api';
import {
  Button,
  EmptyState,
  Header,
  ListSkeleton,
  PagedList,
  QueryView,
  Screen,
  Text,
} from '../../components';
import {
  useAlerts,
  useMarkAlertRead,
  useMarkAllAlertsRead,
  useUnreadAlertCount,
} from '../../libs/hooks/useAlerts';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import { countCalendarDays } from '../../libs/utils/dates';
import type { ScreenProps } from '../../navigation/routes';
import { ALERT_PHOTO_SIZE, AlertRow } from './AlertRow';

function startsNewDay(alert: InboxAlert, previousAlert: InboxAlert | undefined): boolean {
  return (
    previousAlert === undefined ||
    countCalendarDays(new Date(alert.createdAt), new Date(previousAlert.createdAt)) !== 0
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const { formatDayHeading } = useFormatters();
  const isOffline = useIsOffline();
  const alertsQuery = useAlerts();
  const markRead = useMarkAlertRead();

  const openAlert = (alert: InboxAlert) => {
    if (!alert.isRead && !isOffline) {
      markRead.mutate(alert.id);
    }
    navigation.navigate('ItemDetail', { itemId: alert.itemId });
  };

  return (
    <Screen header={<Header title={t('title')} trailing={<MarkAllReadButton />} />}>
      <QueryView query={alertsQuery} skeleton={<ListSkeleton photoSize={ALERT_PHOTO_SIZE} />}>
        {alerts => (
          <PagedList
            query={alertsQuery}
            data={alerts}
            keyExtractor={alert => alert.id}
            contentContainerStyle={styles.list}
            renderItem={({ item: alert, index }) => (
              <>
                {startsNewDay(alert, alerts[index - 1]) && (
                  <Text variant="label" color="textSecondary" role="heading" style={styles.day}>
                    {formatDayHeading(new Date(alert.createdAt))}
                  </Text>
                )}
                <AlertRow alert={alert} onPress={() => openAlert(alert)} />
              </>
            )}
            ListEmptyComponentStyle={styles.empty}
            ListEmptyComponent={
              <EmptyState
                icons={['arrow-down', 'mail', 'pricetag']}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation('notifications');
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const markAllRead = useMarkAllAlertsRead();

  if (useUnreadAlertCount() === 0) {
    return null;
  }
  return (
    <Button
      label={t('markAllRead')}
      variant="link"
      size="small"
      disabled={isOffline}
      pending={markAllRead.isPending}
      onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
      style={styles.markAllRead}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  empty: { flexGrow: 1 },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  // A long label wraps, which leaves room for the title on a small phone.
  markAllRead: { maxWidth: 116 },
});
