import { useTranslation } from 'react-i18next';
import { Header, QueryView, Screen } from '../../components';
import { useEvent } from '../../libs/hooks/useEvents';
import type { ScreenProps } from '../../navigation/routes';
import { EventForm } from './EventForm';
import { EventFormSkeleton } from './EventFormSkeleton';

export function EventFormScreen({ navigation, route }: ScreenProps<'EventForm'>) {
  const { t } = useTranslation('events');
  const eventId = route.params?.eventId;

  return eventId === undefined ? (
    <EventForm
      header={<Header title={t('new')} leading="close" />}
      onSaved={event => navigation.replace('EventDetail', { eventId: event.id })}
    />
  ) : (
    <ExistingEventForm eventId={eventId} onSaved={() => navigation.goBack()} />
  );
}

function ExistingEventForm({ eventId, onSaved }: { eventId: string; onSaved: () => void }) {
  const { t } = useTranslation('events');
  const eventQuery = useEvent(eventId);
  const header = <Header title={t('edit')} leading="close" />;

  if (eventQuery.data) {
    return <EventForm event={eventQuery.data} header={header} onSaved={onSaved} />;
  }
  return (
    <Screen header={header} scrollable>
      <QueryView query={eventQuery} skeleton={<EventFormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
