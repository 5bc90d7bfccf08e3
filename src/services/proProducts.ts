/** The identifiers in App Store Connect and the Play Console. The server accepts the same two. */
export const PRO_PRODUCT_IDS = {
  monthly: 'com.wishfall.pro.monthly',
  yearly: 'com.wishfall.pro.yearly',
} as const;
