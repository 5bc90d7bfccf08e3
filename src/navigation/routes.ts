import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Wishlist: { collectionId?: string } | undefined;
  Deals: undefined;
  Events: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  CreateAccount: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddItem: { text?: string } | undefined;
  EditItem: { itemId: string };
  ItemDetail: { itemId: string };
  Collections: undefined;
  Bought: undefined;
  Notifications: undefined;
  Stores: undefined;
  EventDetail: { eventId: string };
  EventForm: { eventId?: string } | undefined;
  GiftPicker: { eventId: string };
  Profile: undefined;
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
