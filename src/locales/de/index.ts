import addItem from './addItem.json';
import auth from './auth.json';
import collections from './collections.json';
import common from './common.json';
import deals from './deals.json';
import events from './events.json';
import item from './item.json';
import notifications from './notifications.json';
import paywall from './paywall.json';
import profile from './profile.json';
import wishlist from './wishlist.json';

export const de = {
  addItem,
  auth,
  collections,
  common,
  deals,
  events,
  item,
  notifications,
  paywall,
  profile,
  wishlist,
};
