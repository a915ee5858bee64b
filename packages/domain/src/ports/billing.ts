import type { Entitlement } from '../entitlement';
import type { Unsubscribe } from './device';

export type StoreEntitlement = Pick<Entitlement, 'tier' | 'expiresAt'>;

export interface SubscriptionOffer {
  /** The recurring price, formatted by the store. */
  localizedPrice: string;
  period: 'week' | 'month' | 'year';
  /** Null when the store account is not eligible for a free trial. */
  trialDayCount: number | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: StoreEntitlement }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** The app store's subscription service. Each method rejects when the store is unreachable. */
export interface Billing {
  getEntitlement(): Promise<StoreEntitlement>;
  /** Returns null when purchases are unavailable. */
  getOffer(): Promise<SubscriptionOffer | null>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  /** Opens the store's page on which the user changes or cancels the subscription. */
  openManagementPage(): Promise<void>;
  /** Calls `listener` after a change outside `purchase`, such as the approval of a pending one. */
  subscribe(listener: () => void): Unsubscribe;
}
