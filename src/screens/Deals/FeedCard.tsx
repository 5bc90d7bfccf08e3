import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo, Text } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { spacing } from '../../libs/theme';
import { getBadgeKind } from './badgeKind';
import { DealBadge, type DealBadgeProps } from './DealBadge';
import { DealSummary } from './DealSummary';
import { FEED_PHOTO_SIZE } from './photoSizes';
import { SaveDealButton } from './SaveDealButton';
import { StoreLink } from './StoreLink';

export function FeedCard({ deal, onExplain }: Omit<DealBadgeProps, 'photoSize'>) {
  const { t } = useTranslation('deals');
  const { formatPrice } = useFormatters();

  return (
    <View testID="feed-card" style={styles.card}>
      <StoreLink url={deal.url} style={styles.link}>
        <Photo photo={deal.photo} storeName={deal.storeName} style={FEED_PHOTO_SIZE} />
        <View style={styles.texts}>
          <DealSummary deal={deal} priceVariant="header" />
          {deal.discount && (
            <Text variant="caption" color="textSecondary">
              {t('card.lowest30', { price: formatPrice(deal.discount.lowest30, deal.currency) })}
            </Text>
          )}
          {getBadgeKind(deal) === 'ourData' && (
            <Text variant="badge" color="accentText">
              {t('card.ourData')}
            </Text>
          )}
        </View>
      </StoreLink>
      <DealBadge deal={deal} onExplain={onExplain} photoSize={FEED_PHOTO_SIZE} />
      <SaveDealButton deal={deal} variant="plain" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.md / 2,
    marginLeft: spacing.lg,
    marginRight: spacing.xs,
  },
  link: { flex: 1, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
