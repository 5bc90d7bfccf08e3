import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DealCard } from '../../api';
import { Badge, Touchable } from '../../components';
import { sizes, spacing } from '../../libs/theme';
import type { Size } from '../../libs/utils/photoFit';
import { getBadgeKind } from './badgeKind';

const MIN_FULL_LABEL_PHOTO_WIDTH = 150;

export type DealBadgeProps = {
  deal: DealCard;
  onExplain: (deal: DealCard) => void;
  /** The size of the photo in the card's top left corner. */
  photoSize: Size;
};

/** Lies over the photo instead of inside it, since a screen reader cannot reach a nested button. */
export function DealBadge({ deal, onExplain, photoSize }: DealBadgeProps) {
  const { t } = useTranslation('deals');
  const kind = getBadgeKind(deal);
  const values = { percent: deal.discount?.percent };
  const label = t(`badge.${kind}`, values);
  // A feed photo has room only for the percentage, so FeedCard shows "our data" beside it.
  const isShortened = kind === 'ourData' && photoSize.width < MIN_FULL_LABEL_PHOTO_WIDTH;

  return (
    <View style={[styles.frame, photoSize]}>
      <Touchable
        aria-label={label}
        accessibilityHint={t('badge.hint')}
        onPress={() => onExplain(deal)}
        style={styles.target}
      >
        <Badge
          label={isShortened ? t('badge.store', values) : label}
          tone={deal.discount ? 'photoDiscount' : 'photoNeutral'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
});
