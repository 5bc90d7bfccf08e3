import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DealCard } from '../../api';
import { Button, Sheet, Text } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { createStyles, radii, spacing } from '../../libs/theme';
import { getBadgeKind } from './badgeKind';

type BadgeExplanationSheetProps = { deal: DealCard; onClosed: () => void };

/** Opens when it mounts, and calls `onClosed` after its exit animation. */
export function BadgeExplanationSheet({ deal, onClosed }: BadgeExplanationSheetProps) {
  const { t } = useTranslation('deals');
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);

  const kind = getBadgeKind(deal);
  const lowest30 = deal.discount && formatPrice(deal.discount.lowest30, deal.currency);
  const values = { store: deal.storeName, percent: deal.discount?.percent, lowest30 };

  return (
    <Sheet
      visible={isVisible}
      title={t(`explanation.${kind}.title`, values)}
      onClose={closeSheet}
      onClosed={onClosed}
    >
      <View style={styles.content}>
        <Text variant="callout" color="textSecondary">
          {t(`explanation.${kind}.message`, values)}
        </Text>
        <View style={styles.prices}>
          {deal.oldPrice !== null && (
            <PriceRow
              label={t('explanation.oldPrice')}
              price={formatPrice(deal.oldPrice, deal.currency)}
            />
          )}
          {lowest30 !== null && <PriceRow label={t('explanation.lowest30')} price={lowest30} />}
          <PriceRow label={t('explanation.price')} price={formatPrice(deal.price, deal.currency)} />
        </View>
        <Button label={t('explanation.close')} onPress={closeSheet} />
      </View>
    </Sheet>
  );
}

function PriceRow({ label, price }: { label: string; price: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.priceRow}>
      <Text color="textSecondary" style={styles.priceLabel}>
        {label}
      </Text>
      <Text weight="semibold">{price}</Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  content: { gap: spacing.lg },
  prices: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  priceRow: { flexDirection: 'row', gap: spacing.md },
  priceLabel: { flex: 1 },
}));
