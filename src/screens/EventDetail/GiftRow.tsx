import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Gift } from '../../api';
import { Badge, Photo, Text, Touchable } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { createStyles, spacing } from '../../libs/theme';
import { joinMetadata } from '../../libs/utils/text';

export const GIFT_PHOTO_SIZE = 60;

/** `children` are the controls at the end of the row. */
export function GiftRow({ gift, children }: { gift: Gift; children: ReactNode }) {
  const { t } = useTranslation('events');
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const guestName = gift.reservation?.guestName;

  return (
    <View style={styles.row}>
      <Touchable
        feedback="fade"
        onPress={() => navigation.navigate('ItemDetail', { itemId: gift.itemId })}
        style={styles.content}
      >
        <Photo photo={gift.photo} storeName={gift.storeName} style={styles.photo} />
        <View style={styles.texts}>
          <Text weight="medium" numberOfLines={2}>
            {gift.title}
          </Text>
          <Text variant="metadata" color="textSecondary" numberOfLines={2}>
            {joinMetadata([
              gift.price && formatPrice(gift.price, gift.currency),
              gift.storeName,
              gift.isBought && t('gifts.bought'),
            ])}
          </Text>
          {gift.reservation && (
            <Badge
              label={guestName ? t('gifts.reservedBy', { guestName }) : t('gifts.reserved')}
              tone="success"
              style={styles.badge}
            />
          )}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  photo: { width: GIFT_PHOTO_SIZE, height: GIFT_PHOTO_SIZE },
  texts: { flex: 1 },
  badge: { marginTop: spacing.xs },
}));
