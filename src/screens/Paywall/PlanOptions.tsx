import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Skeleton, SkeletonGroup, Text, Touchable } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { createStyles, radii, spacing } from '../../libs/theme';
import type { BillingProduct } from '../../services/platform';

const OPTION_HEIGHT = 76;
const MONTHS_PER_YEAR = 12;

type PlanOptionsProps = {
  products: BillingProduct[];
  selectedProduct: BillingProduct | undefined;
  disabled: boolean;
  onSelect: (product: BillingProduct) => void;
};

function getMonthlyPrice({ period, price }: BillingProduct): number {
  return period === 'yearly' ? price / MONTHS_PER_YEAR : price;
}

export function PlanOptions({ products, selectedProduct, disabled, onSelect }: PlanOptionsProps) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const sortedProducts = [...products].sort((a, b) => getMonthlyPrice(a) - getMonthlyPrice(b));

  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.options}>
      {sortedProducts.map((product, index) => (
        <PlanOption
          key={product.id}
          product={product}
          isBestValue={index === 0 && products.length > 1}
          isSelected={product === selectedProduct}
          disabled={disabled}
          onPress={() => onSelect(product)}
        />
      ))}
    </View>
  );
}

type PlanOptionProps = {
  product: BillingProduct;
  isBestValue: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
};

function PlanOption({ product, isBestValue, isSelected, disabled, onPress }: PlanOptionProps) {
  const { t } = useTranslation('paywall');
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const monthlyPrice = formatPrice(getMonthlyPrice(product).toFixed(2), product.currency);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'text' : 'textSecondary'}
      />
      <View style={styles.description}>
        <View style={styles.nameRow}>
          <Text variant="control">{t(`plans.${product.period}`)}</Text>
          {isBestValue && <Badge label={t('plans.bestValue')} tone="accent" />}
        </View>
        <Text variant="metadata" color="textSecondary">
          {product.period === 'yearly'
            ? t('plans.perMonth', { price: monthlyPrice })
            : t('plans.cancelAnyTime')}
        </Text>
      </View>
      <Text variant="control" weight="bold">
        {product.displayPrice}
      </Text>
    </Touchable>
  );
}

export function PlanOptionsSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.options}>
      <Skeleton height={OPTION_HEIGHT} radius={radii.card} />
      <Skeleton height={OPTION_HEIGHT} radius={radii.card} />
    </SkeletonGroup>
  );
}

const useStyles = createStyles(colors => ({
  options: { gap: spacing.md },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedOption: { borderColor: colors.text },
  description: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
