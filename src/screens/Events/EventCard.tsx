import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventSummary } from '../../api';
import { Text, Touchable } from '../../components';
import { EventStateBadge } from '../../components/Event';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { spacing } from '../../libs/theme';
import { parseCalendarDate } from '../../libs/utils/dates';
import { joinAccessibleName, joinMetadata } from '../../libs/utils/text';
import { EventCover } from './EventCover';

export function EventCard({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const { formatDate, formatRelativeDay } = useFormatters();
  const navigation = useNavigation();

  const date = event.date === null ? null : parseCalendarDate(event.date);
  const hasEnded = event.state === 'finished' || event.state === 'removed';
  const metadata = joinMetadata([
    date && formatDate(date),
    date && !hasEnded && formatRelativeDay(date),
    t('giftCount', { count: event.giftCount }),
    event.surprise && !hasEnded && t('surprise.short'),
  ]);

  return (
    <Touchable
      aria-label={joinAccessibleName([event.title, t(`states.${event.state}`), metadata])}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.card}
    >
      <EventCover event={event} isDimmed={hasEnded} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="title" numberOfLines={2} style={styles.title}>
            {event.title}
          </Text>
          <EventStateBadge state={event.state} />
        </View>
        <Text variant="metadata" color="textSecondary">
          {metadata}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: spacing.xl },
  texts: { gap: 2 },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1, minWidth: 0 },
});
