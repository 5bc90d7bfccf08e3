import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AlertKind, InboxAlert } from '../../api';
import { Badge, type BadgeProps, Photo, Price, Text, Touchable } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { createStyles, radii, spacing } from '../../libs/theme';
import { joinAccessibleName } from '../../libs/utils/text';

export const ALERT_PHOTO_SIZE = 64;

const BADGES = {
  drop: { tone: 'success', icon: 'arrow-down' },
  target: { tone: 'success', icon: 'flag' },
  discount: { tone: 'accent', icon: 'pricetag' },
  restock: { tone: 'neutral', icon: 'cube-outline' },
} satisfies Record<AlertKind | 'target', Partial<BadgeProps>>;

type AlertRowProps = { alert: InboxAlert; onPress: () => void };

export function AlertRow({ alert, onPress }: AlertRowProps) {
  const { t } = useTranslation(['notifications', 'common']);
  const { formatPrice, formatTime } = useFormatters();
  const styles = useStyles();
  const { oldPrice, newPrice, currency } = alert;
  const kind = alert.reachedTargetPrice === null ? alert.kind : 'target';
  const time = formatTime(new Date(alert.createdAt));
  const accessibleParts = [
    !alert.isRead && t('unread'),
    t(`kinds.${kind}`),
    alert.itemTitle,
    formatPrice(newPrice, currency),
    oldPrice && t('common:price.previous', { price: formatPrice(oldPrice, currency) }),
    time,
  ];

  return (
    <Touchable
      feedback="fade"
      aria-label={joinAccessibleName(accessibleParts)}
      onPress={onPress}
      style={styles.row}
    >
      <Photo photo={alert.photo} storeName={alert.storeName} style={styles.photo} />
      <View style={styles.details}>
        <Badge label={t(`kinds.${kind}`)} {...BADGES[kind]} />
        <Text weight="medium" numberOfLines={2}>
          {alert.itemTitle}
        </Text>
        <Price amount={newPrice} currency={currency} priorAmount={oldPrice} />
      </View>
      <Text variant="metadata" color="textSecondary">
        {time}
      </Text>
      {!alert.isRead && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  photo: { width: ALERT_PHOTO_SIZE, height: ALERT_PHOTO_SIZE },
  details: { flex: 1, gap: 2 },
  unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
