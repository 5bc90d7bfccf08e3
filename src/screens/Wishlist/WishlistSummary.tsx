import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../api';
import { Text, UsageMeter } from '../../components';
import { spacing } from '../../libs/theme';

type WishlistSummaryProps = { account: Account; cheaperCount: number };

/** How many items got cheaper and, on the free plan, how much of the item limit is used. */
export function WishlistSummary({ account, cheaperCount }: WishlistSummaryProps) {
  const { t } = useTranslation('wishlist');
  const { itemCount, itemLimit } = account;

  return (
    <View style={styles.summary}>
      <View style={styles.cheaperCount}>
        {cheaperCount > 0 && (
          <Text variant="label" color="success">
            {t('cheaperCount', { count: cheaperCount })}
          </Text>
        )}
      </View>
      {itemLimit !== null && (
        <>
          {itemCount > 0 && <UsageMeter used={itemCount} limit={itemLimit} style={styles.meter} />}
          <Text variant="label" weight="bold">{`${itemCount}/${itemLimit}`}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  cheaperCount: { flex: 1 },
  meter: { width: 48, height: 4 },
});
