import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components';
import { spacing } from '../../libs/theme';
import { DealBadge, type DealBadgeProps } from './DealBadge';
import { DealSummary } from './DealSummary';
import { PICK_PHOTO_SIZE } from './photoSizes';
import { SaveDealButton } from './SaveDealButton';
import { StoreLink } from './StoreLink';

export function PickCard({ deal, onExplain }: Omit<DealBadgeProps, 'photoSize'>) {
  return (
    <View testID="pick-card" style={styles.card}>
      <StoreLink url={deal.url} style={styles.link}>
        <Photo photo={deal.photo} storeName={deal.storeName} style={PICK_PHOTO_SIZE} />
        <DealSummary deal={deal} priceVariant="control" />
      </StoreLink>
      <DealBadge deal={deal} onExplain={onExplain} photoSize={PICK_PHOTO_SIZE} />
      <SaveDealButton deal={deal} variant="overlay" style={styles.saveButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: PICK_PHOTO_SIZE.width },
  link: { gap: spacing.sm },
  saveButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
