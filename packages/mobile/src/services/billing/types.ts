export interface Entitlement {
    productId: string;
    /** Null for an entitlement that does not expire. */
    expiresAt: string | null;
}

/** Nothing is sold or gated, so there is no production implementation. Each method returns the resulting entitlements. */
export interface BillingService {
    getEntitlements(): Promise<Entitlement[]>;
    purchase(productId: string): Promise<Entitlement[]>;
    restore(): Promise<Entitlement[]>;
}
