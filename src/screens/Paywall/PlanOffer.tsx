import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../api';
import { Button, Header, Screen, Text } from '../../components';
import { useBillingProducts, useCheckout } from '../../libs/hooks/useBilling';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import type { BillingProduct } from '../../services/platform';
import { CheckoutNotice } from './CheckoutNotice';
import { PhotoFan } from './PhotoFan';
import { PlanOptions, PlanOptionsSkeleton } from './PlanOptions';
import { PlansUnavailable } from './PlansUnavailable';
import { RenewalTerms } from './RenewalTerms';

export function PlanOffer({ account }: { account: Account }) {
  const { t } = useTranslation('paywall');
  const isOffline = useIsOffline();
  const productsQuery = useBillingProducts();
  const checkout = useCheckout();
  const [period, setPeriod] = useState<BillingProduct['period']>('yearly');

  const products = productsQuery.data;
  const selectedProduct = products?.find(product => product.period === period) ?? products?.[0];
  const runningAction = checkout.isPending ? checkout.variables.type : null;
  // A second purchase while a payment awaits approval could charge the user twice.
  const isLocked = isOffline || checkout.isPending || checkout.data === 'pending';

  const purchaseSelectedPlan = () =>
    selectedProduct &&
    checkout.mutate({ type: 'purchase', productId: selectedProduct.id, accountId: account.id });

  const restoreButton = (
    <Button
      label={t('restore')}
      variant="text"
      size="small"
      pending={runningAction === 'restore'}
      disabled={isLocked}
      onPress={() => checkout.mutate({ type: 'restore' })}
    />
  );
  const footer = (
    <>
      <CheckoutNotice outcome={checkout.data} error={checkout.error} />
      <Button
        label={t('continue')}
        pending={runningAction === 'purchase'}
        disabled={isLocked || !selectedProduct}
        onPress={purchaseSelectedPlan}
      />
      <RenewalTerms product={selectedProduct} />
    </>
  );

  return (
    <Screen
      header={<Header leading="close" trailing={restoreButton} />}
      footer={footer}
      scrollable
      contentStyle={styles.content}
    >
      <PhotoFan />
      <Introduction account={account} />
      {products ? (
        <PlanOptions
          products={products}
          selectedProduct={selectedProduct}
          disabled={checkout.isPending}
          onSelect={product => setPeriod(product.period)}
        />
      ) : productsQuery.isLoading ? (
        <PlanOptionsSkeleton />
      ) : (
        <PlansUnavailable onRetry={() => productsQuery.refetch()} />
      )}
    </Screen>
  );
}

function Introduction({ account: { itemCount, itemLimit } }: { account: Account }) {
  const { t } = useTranslation('paywall');
  return (
    <View style={styles.introduction}>
      <Text variant="display" role="heading" align="center">
        {t('title')}
      </Text>
      {itemLimit !== null && (
        <Text variant="callout" color="textSecondary" align="center">
          {t(itemCount > itemLimit ? 'intro.overLimit' : 'intro.usage', {
            used: itemCount,
            limit: itemLimit,
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  introduction: { gap: spacing.sm, marginBottom: spacing.xs },
});
