import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventSummary } from '../../api';
import { EmptyState, FloatingAddButton, PagedList, QueryView, Screen } from '../../components';
import { useEvents } from '../../libs/hooks/useEvents';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { sizes, spacing } from '../../libs/theme';
import { TabHeader } from '../../navigation/TabHeader';
import { EventCard } from './EventCard';
import { EventsSkeleton } from './EventsSkeleton';

export function EventsScreen() {
  const { t } = useTranslation(['events', 'profile']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const eventsQuery = useEvents();
  const listRef = useRef<FlashListRef<EventSummary>>(null);
  useScrollToTop(listRef);

  const isEmpty = eventsQuery.data?.length === 0;
  const createAction = {
    label: t('new'),
    disabled: isOffline,
    onPress: () => navigation.navigate('EventForm'),
  };

  return (
    <Screen
      header={<TabHeader title={t('profile:tabs.events')} />}
      floatingAction={!isEmpty && <FloatingAddButton {...createAction} />}
    >
      <QueryView query={eventsQuery} skeleton={<EventsSkeleton />}>
        {events => (
          <PagedList
            ref={listRef}
            query={eventsQuery}
            data={events}
            keyExtractor={event => event.id}
            renderItem={renderEventCard}
            contentContainerStyle={isEmpty ? styles.emptyList : styles.list}
            ListEmptyComponent={
              <EmptyState
                icons={['balloon-outline', 'gift', 'people-outline']}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ ...createAction, icon: 'add' }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function renderEventCard({ item }: { item: EventSummary }) {
  return <EventCard event={item} />;
}

const styles = StyleSheet.create({
  list: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.floatingButtonClearance,
  },
  emptyList: { flexGrow: 1 },
});
