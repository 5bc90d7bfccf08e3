import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Icon, Text, type IconName } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { radii, shadows, spacing } from '../../libs/theme';
import { lightColors as colors } from '../../libs/theme/colors';
import { useLanguage, type Language } from '../../locales';

/** The illustrated price drop, in a currency that readers of each language know. */
const PRICES: Record<Language, { currency: string; before: number; after: number }> = {
  en: { currency: 'EUR', before: 129, after: 99 },
  de: { currency: 'EUR', before: 129, after: 99 },
  pl: { currency: 'PLN', before: 519, after: 419 },
  uk: { currency: 'UAH', before: 4999, after: 3999 },
};

/** In a lower window, the full artwork would push the buttons off the screen. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 760;

const CHART_LINE = 'M2 16H52V4H102V20H148V38H196V70H240';

/** Decorative, so it has one set of colours for both themes and does not scale with text size. */
export function SignInArtwork() {
  const { t } = useTranslation('auth');
  const { formatPrice } = useFormatters();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const { currency, before, after } = PRICES[useLanguage()];

  return (
    <View aria-hidden style={[styles.artwork, { paddingTop: insets.top + spacing.lg }]}>
      <Backdrop />
      <View style={[styles.composition, isCompact && styles.compactComposition]}>
        <View style={styles.card}>
          <View style={styles.product}>
            <View style={styles.photo}>
              <Icon name="headset" size={32} color="brand" />
            </View>
            <View>
              <Text weight="medium" color="charcoal" allowFontScaling={false}>
                {t('artwork.product')}
              </Text>
              <Text variant="title" weight="bold" color="charcoal" allowFontScaling={false}>
                {formatPrice(after, currency)}{' '}
                <Text variant="metadata" allowFontScaling={false} style={styles.priorPrice}>
                  {formatPrice(before, currency)}
                </Text>
              </Text>
            </View>
          </View>
          {!isCompact && <PriceChart />}
        </View>
        <View style={[styles.pill, styles.dropPill]}>
          <PillContent
            icon="arrow-down"
            label={t('artwork.cheaper', { amount: formatPrice(before - after, currency) })}
          />
        </View>
        {!isCompact && (
          <View style={[styles.pill, styles.giftPill]}>
            <PillContent icon="gift" label={t('artwork.reserved')} />
          </View>
        )}
      </View>
    </View>
  );
}

function PriceChart() {
  return (
    <Svg width={248} height={86} viewBox="0 0 248 86">
      <Path d={`${CHART_LINE}V86H2Z`} fill={colors.accentSurface} />
      <Path
        d={CHART_LINE}
        fill="none"
        stroke={colors.brand}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={240} cy={70} r={6} fill={colors.brand} />
    </Svg>
  );
}

function Backdrop() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="backdrop" x1="0" y1="0" x2="0.5" y2="0.8">
            <Stop offset={0} stopColor={colors.inverseAccentText} />
            <Stop offset={1} stopColor={colors.brand} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#backdrop)" />
        <Circle cx="88%" cy="16%" r={160} fill={colors.white} opacity={0.14} />
        <Circle cx="6%" cy="90%" r={125} fill={colors.white} opacity={0.1} />
      </Svg>
    </View>
  );
}

function PillContent({ icon, label }: { icon: IconName; label: string }) {
  return (
    <>
      <Icon name={icon} size={16} color="white" />
      <Text weight="medium" color="white" allowFontScaling={false} numberOfLines={1}>
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingBottom: radii.sheet + spacing.lg,
  },
  composition: {
    width: '100%',
    maxWidth: 350,
    alignItems: 'center',
    paddingTop: 28,
    paddingBottom: 60,
  },
  compactComposition: { paddingBottom: 0 },
  card: {
    width: 280,
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-4deg' }],
  },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  priorPrice: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  pill: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.pill,
  },
  dropPill: {
    top: 0,
    right: spacing.sm,
    backgroundColor: colors.dropBadge,
    transform: [{ rotate: '5deg' }],
  },
  giftPill: {
    bottom: 0,
    left: spacing.md,
    backgroundColor: colors.charcoal,
    transform: [{ rotate: '3deg' }],
  },
});
