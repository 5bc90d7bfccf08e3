import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail } from '../../api';
import { Button, Chip, Icon, Text } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { createStyles, radii, spacing } from '../../libs/theme';

/** The gift count and Add gifts, or the empty state that takes their place. */
export function GiftListHeading({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  const giftCount = event.gifts.length;
  const reservedCount = event.gifts.filter(gift => gift.reservation !== null).length;
  const showsReservations = !event.surprise && event.state !== 'draft' && giftCount > 0;
  const addAction = {
    icon: 'add',
    disabled: isOffline,
    onPress: () => navigation.navigate('GiftPicker', { eventId: event.id }),
  } as const;

  if (giftCount === 0 && event.isEditable) {
    return (
      <View style={styles.emptyCard}>
        <Icon name="gift" size={40} color="accent" />
        <Text variant="header" role="heading" align="center">
          {t('gifts.empty.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('gifts.empty.message')}
        </Text>
        <Button
          {...addAction}
          label={t('gifts.add')}
          variant="outline"
          size="small"
          style={styles.emptyAction}
        />
      </View>
    );
  }
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="title" role="heading">
          {t('giftCount', { count: giftCount })}
        </Text>
        {showsReservations && (
          <Text variant="metadata" color="textSecondary">
            {t('gifts.reservedCount', { reservedCount, giftCount })}
          </Text>
        )}
      </View>
      {event.isEditable && <Chip {...addAction} label={t('gifts.addShort')} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flexGrow: 1 },
  emptyCard: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
  emptyAction: { marginTop: spacing.sm },
}));
