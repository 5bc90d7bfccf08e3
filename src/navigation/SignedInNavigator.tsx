import { useIsRestoring } from '@tanstack/react-query';
import { useAccountLanguage } from '../libs/hooks/useAccountLanguage';
import { AddItemScreen } from '../screens/AddItem/AddItemScreen';
import { BoughtScreen } from '../screens/Bought/BoughtScreen';
import { CollectionsScreen } from '../screens/Collections/CollectionsScreen';
import { EditItemScreen } from '../screens/EditItem/EditItemScreen';
import { EventDetailScreen } from '../screens/EventDetail/EventDetailScreen';
import { EventFormScreen } from '../screens/EventForm/EventFormScreen';
import { GiftPickerScreen } from '../screens/GiftPicker/GiftPickerScreen';
import { ItemDetailScreen } from '../screens/ItemDetail/ItemDetailScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { StoresScreen } from '../screens/Stores/StoresScreen';
import { signedInLinking } from './linking';
import { Stack, StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  const isRestoringCache = useIsRestoring();
  useAccountLanguage();

  if (isRestoringCache) {
    return null;
  }
  return (
    <StackContainer linking={signedInLinking}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* Since iOS 26 a swipe anywhere goes back, which competes with dragging on the chart. */}
      <Stack.Screen
        name="ItemDetail"
        component={ItemDetailScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Collections" component={CollectionsScreen} />
      <Stack.Screen name="Bought" component={BoughtScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Stores" component={StoresScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
        <Stack.Screen name="AddItem" component={AddItemScreen} />
        <Stack.Screen name="EditItem" component={EditItemScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Screen name="GiftPicker" component={GiftPickerScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </StackContainer>
  );
}
