import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from './routes';

const prefixes = ['wishfall://'];

export const signedInLinking: LinkingOptions<StackParamList> = {
  prefixes,
  config: {
    // Keeps the tabs below a linked screen, so that Back does not leave the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Wishlist: 'wishlist', Deals: 'deals', Events: 'events' } },
      AddItem: 'add-item',
      EditItem: 'items/:itemId/edit',
      ItemDetail: 'items/:itemId',
      Collections: 'collections',
      Bought: 'bought',
      Notifications: 'notifications',
      Stores: 'stores',
      EventDetail: 'events/:eventId',
      EventForm: 'event-form',
      GiftPicker: 'events/:eventId/gifts',
      Profile: 'profile',
      Paywall: 'paywall',
    },
  },
};

export const signedOutLinking: LinkingOptions<StackParamList> = {
  prefixes,
  config: {
    initialRouteName: 'SignIn',
    screens: {
      SignIn: 'sign-in',
      CreateAccount: 'create-account',
      ForgotPassword: 'forgot-password',
    },
  },
};
