import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components';
import { useOfflinePrefetch } from '../libs/hooks/useOfflinePrefetch';
import { usePurchaseSync } from '../libs/hooks/usePurchaseSync';
import { useLiveUpdates } from '../libs/hooks/useLiveUpdates';
import { useSharedLinks } from '../libs/hooks/useSharedLinks';
import { useAppOpenCounter } from '../libs/hooks/useUsageStatistics';
import { fontFamilies, sizes, useTheme } from '../libs/theme';
import { DealsScreen } from '../screens/Deals/DealsScreen';
import { EventsScreen } from '../screens/Events/EventsScreen';
import { WishlistScreen } from '../screens/Wishlist/WishlistScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'heart' | 'pricetag' | 'gift',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} size={24} />
      ) : (
        <Icon name={`${icon}-outline`} size={24} color="textSecondary" />
      ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // The tabs stay mounted below every other screen, so these run for the whole session.
  useAppOpenCounter();
  useLiveUpdates();
  useOfflinePrefetch();
  usePurchaseSync();
  useSharedLinks();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height, which an enlarged label would overflow on Android.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: sizes.header + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Wishlist"
        component={WishlistScreen}
        options={createTabOptions(t('tabs.wishlist'), 'heart')}
      />
      <Tab.Screen
        name="Deals"
        component={DealsScreen}
        options={createTabOptions(t('tabs.deals'), 'pricetag')}
      />
      <Tab.Screen
        name="Events"
        component={EventsScreen}
        options={createTabOptions(t('tabs.events'), 'gift')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { elevation: 0 },
  label: {
    fontFamily: fontFamilies.bold,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.2,
    textTransform: 'uppercase',
  },
});
