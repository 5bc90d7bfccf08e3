import { createContext, useContext, type ComponentType } from 'react';

export type Unsubscribe = () => void;

/** Secure storage for the refresh token. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(refreshToken: string): Promise<void>;
  clear(): Promise<void>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** An alert whose text is already translated. */
export interface PushAlert {
  id: string;
  itemId: string;
  title: string;
  body: string;
}

export interface PushGateway {
  /** Requests the notification permission. Resolves to null when it is denied. */
  register(): Promise<string | null>;
  send(userId: string, alert: PushAlert): Promise<void>;
  getPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Also reports the tap that launched the app, once, to the first listener. */
  subscribeToTaps(listener: (itemId: string) => void): Unsubscribe;
}

export interface BillingProduct {
  id: string;
  period: 'monthly' | 'yearly';
  /** The price as the app store formats it for the user's storefront. */
  displayPrice: string;
  price: number;
  currency: string;
}

export interface Purchase {
  id: string;
  productId: string;
  store: 'apple' | 'google';
  /** A StoreKit 2 signed transaction or a Google Play purchase token. */
  receipt: string;
}

export type PurchaseOutcome =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' } | { status: 'cancelled' };

/** Every method rejects when the app store is unavailable. */
export interface Billing {
  products(): Promise<BillingProduct[]>;
  purchase(productId: string, accountId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Purchase[]>;
  /** Call only after the server has accepted the purchase; until then the store redelivers it. */
  finish(purchase: Purchase): Promise<void>;
  getUnfinishedPurchases(): Promise<Purchase[]>;
  /** Reports purchases that complete outside `purchase()`, such as an approved pending one. */
  subscribeToPurchases(listener: (purchase: Purchase) => void): Unsubscribe;
  openManagement(): Promise<void>;
}

export interface ShareReceiver {
  /** Also reports the text that launched the app, once, to the first listener. */
  subscribe(listener: (text: string) => void): Unsubscribe;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Both methods resolve normally when the user dismisses the sheet. */
export interface ShareSheet {
  shareLink(link: { url: string; title: string }): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`, with no time zone. */
export interface DatePickerProps {
  value: string | null;
  minimumDate?: string;
  locale: string;
  accessibilityLabel: string;
  onChange(date: string): void;
  onDismiss(): void;
}

export interface PickedPhoto {
  /** A local address that an image component can display. */
  uri: string;
  /** The value for `FormData.append`: a file descriptor on a phone, a Blob in a browser. */
  file: Blob | { uri: string; name: string; type: string };
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

export interface SignInShortcut {
  label: string;
  email: string;
  password: string;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface PlatformServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  pushGateway: PushGateway;
  billing: Billing;
  shareReceiver: ShareReceiver;
  shareSheet: ShareSheet;
  DatePicker: ComponentType<DatePickerProps>;
  photoPicker: PhotoPicker;
  signInShortcuts?: SignInShortcut[];
}

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = useContext(PlatformContext);
  if (!services) {
    throw new Error('usePlatform requires a PlatformContext provider');
  }
  return services;
}
