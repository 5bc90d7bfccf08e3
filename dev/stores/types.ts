export type CatalogFormat =
  'shopify' | 'woocommerce' | 'shoper' | 'google_rss' | 'google_atom' | 'ceneo' | 'yml';

export type PageFormat = 'jsonLd' | 'microdata' | 'openGraph' | 'visibleText' | 'priceOnRequest';

export interface Store {
  /** The first label of the store's host, `<id>.localhost`. */
  id: string;
  name: string;
  tagline: string;
  country: 'PL' | 'UA';
  currency: 'PLN' | 'UAH';
  brandColor: string;
  pageFormat: PageFormat;
  catalogFormat?: CatalogFormat;
  publishesLowest30?: boolean;
  /** Answers 403 to every client that is not a browser. */
  blocksRobots?: boolean;
}

interface Variant {
  name: string;
  surcharge: number;
}

export interface ProductDefinition {
  slug: string;
  title: string;
  /** A file name in the photo directory, without its `-unsplash.jpg` suffix. */
  photo: string | null;
  price: number;
  priorPrice?: number | null;
  lowest30?: number | null;
  inStock?: boolean;
  variants?: Variant[];
}

export interface Product extends Required<ProductDefinition> {
  id: number;
  store: Store;
  /** An unlisted product has a page, but is absent from the home page and the catalog. */
  listed: boolean;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}
