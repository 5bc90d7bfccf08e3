import { getProductUrl } from './addresses';
import type { Product } from './types';

/** One purchasable form of a product. */
export interface Offer {
  id: number;
  variantName: string | null;
  url: string;
  price: number;
  priorPrice: number | null;
}

const MAX_VARIANT_COUNT = 10;

function getBaseOffer(product: Product): Offer {
  const { price, priorPrice } = product;
  const id = product.id * MAX_VARIANT_COUNT;
  return { id, variantName: null, url: getProductUrl(product), price, priorPrice };
}

export function listOffers(product: Product): Offer[] {
  const base = getBaseOffer(product);
  if (product.variants.length === 0) {
    return [base];
  }
  return product.variants.map(({ name, surcharge }, index) => ({
    id: base.id + index,
    variantName: name,
    url: `${base.url}?variant=${base.id + index}`,
    price: base.price + surcharge,
    priorPrice: base.priorPrice === null ? null : base.priorPrice + surcharge,
  }));
}

export function selectOffer(product: Product, variantId: string | null): Offer {
  return listOffers(product).find(offer => String(offer.id) === variantId) ?? getBaseOffer(product);
}
