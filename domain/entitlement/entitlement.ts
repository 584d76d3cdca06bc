export const PRO_PRODUCT_ID = 'app.bothways.pro';

export type Entitlement = {
  isPro: boolean;
  productId: string;
  expiresAt: string | null;
  lastVerifiedAt: string;
};
