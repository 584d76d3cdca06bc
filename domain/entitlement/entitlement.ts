export const PRO_PRODUCT_ID = 'app.bothways.pro';

export type Entitlement = {
  isPro: boolean;
  productId: string;
  expiresAt: string | null;
  lastVerifiedAt: string;
};

export function createEntitlement(
  isPro: boolean,
  verifiedAtMs: number,
  expiresAtMs: number | null = null,
): Entitlement {
  return {
    isPro,
    productId: PRO_PRODUCT_ID,
    expiresAt:
      expiresAtMs === null ? null : new Date(expiresAtMs).toISOString(),
    lastVerifiedAt: new Date(verifiedAtMs).toISOString(),
  };
}
