import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventDetail } from '../../api';
import { Text } from '../../components';
import { EventStateBadge } from '../../components/Event';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { spacing } from '../../libs/theme';
import { parseCalendarDate } from '../../libs/utils/dates';
import { joinMetadata } from '../../libs/utils/text';
import { LinkCard } from './LinkCard';
import { StateNotice } from './StateNotice';
import { SurpriseSetting } from './SurpriseSetting';

export function EventOverview({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const { formatDate, formatRelativeDay } = useFormatters();
  const date = event.date === null ? null : parseCalendarDate(event.date);
  const subtitle = date
    ? joinMetadata([formatDate(date, 'full'), formatRelativeDay(date)])
    : event.occasion !== 'other' && t(`occasions.${event.occasion}`);

  return (
    <View style={styles.overview}>
      <View style={styles.texts}>
        <EventStateBadge state={event.state} />
        <Text variant="display" role="heading">
          {event.title}
        </Text>
        {subtitle && <Text color="textSecondary">{subtitle}</Text>}
        {event.note !== '' && <Text>{event.note}</Text>}
      </View>
      <StateNotice event={event} />
      {event.isShareable && <LinkCard event={event} />}
      {event.isEditable && <SurpriseSetting event={event} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 10 },
  texts: { gap: spacing.xs, paddingBottom: spacing.xs },
});
