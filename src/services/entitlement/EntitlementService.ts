import type { Entitlement } from '@/domain/entitlement/entitlement';

export interface Offer {
  productId: string;
  title: string;
  period: 'month' | 'year';
  /** The amount billed each `period`, as the app store formats it. */
  price: string;
  /** Such as "7 days free"; null when the account is not eligible for a trial. */
  trialTerms: string | null;
}

export type PurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'failed';

interface PurchaseResult extends Entitlement {
  purchaseStatus: PurchaseStatus;
}

/** Every method rejects when the app store is unreachable; `pro: false` is never a fallback. */
export interface EntitlementService {
  getOffers: () => Promise<Offer[]>;
  /** Shows the payment sheet, and resolves when it closes. */
  subscribe: (productId: string) => Promise<PurchaseResult>;
  /** Synchronises the account's purchases to this device; may show a sign-in prompt. */
  restore: () => Promise<Entitlement>;
  /** Never prompts. */
  currentEntitlement: () => Promise<Entitlement>;
}
