import { HttpStatusCode } from 'axios';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryView, Screen } from '../../components';
import { useEvent } from '../../libs/hooks/useEvents';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorStatus } from '../../services/apiError';
import { EventActions } from './EventActions';
import { EventOverview } from './EventOverview';
import { EventSkeleton } from './EventSkeleton';
import { GiftList } from './GiftList';
import { HeaderButtons } from './HeaderButtons';

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation('events');
  const eventQuery = useEvent(route.params.eventId);
  const event = eventQuery.data;

  if (hasErrorStatus(eventQuery.error, HttpStatusCode.NotFound)) {
    const showEvents = () => navigation.popTo('Tabs', { screen: 'Events' });
    return (
      <Screen header={<Header />} scrollable>
        <EmptyState
          icons={['calendar-outline', 'gift', 'trash-outline']}
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: showEvents }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<Header trailing={event && <HeaderButtons event={event} />} />}
      footer={event && event.allowedActions.length > 0 && <EventActions event={event} />}
    >
      <QueryView query={eventQuery} skeleton={<EventSkeleton />}>
        {data => <GiftList event={data} header={<EventOverview event={data} />} />}
      </QueryView>
    </Screen>
  );
}
