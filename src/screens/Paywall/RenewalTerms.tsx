import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { useOpenLegalPage } from '../../libs/hooks/useOpenLegalPage';
import { sizes, spacing } from '../../libs/theme';
import type { BillingProduct } from '../../services/platform';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function RenewalTerms({ product }: { product: BillingProduct | undefined }) {
  const { t } = useTranslation('paywall');
  const openLegalPage = useOpenLegalPage();

  return (
    <View>
      {product && (
        <Text variant="caption" color="textSecondary" align="center">
          {t(`renewal.${product.period}`, { price: product.displayPrice })}
        </Text>
      )}
      <View style={styles.links}>
        {LEGAL_PAGES.map(page => (
          <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
            <Text variant="caption" color="textSecondary" style={styles.linkText}>
              {t(page)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets extend into the footer's padding.
  links: { flexDirection: 'row', justifyContent: 'center', marginBottom: -spacing.md },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  linkText: { textDecorationLine: 'underline' },
});
