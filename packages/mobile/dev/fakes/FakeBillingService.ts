import type { BillingService, Entitlement } from '../../src/services/billing/types';

const FIXED_ENTITLEMENT: Entitlement = { productId: 'full_access', expiresAt: null };

export class FakeBillingService implements BillingService {
    async getEntitlements(): Promise<Entitlement[]> {
        return [FIXED_ENTITLEMENT];
    }

    async purchase(productId: string): Promise<Entitlement[]> {
        if (productId !== FIXED_ENTITLEMENT.productId) {
            throw new Error(`Unknown productId=${productId}; expected ${FIXED_ENTITLEMENT.productId}`);
        }
        return this.getEntitlements();
    }

    restore(): Promise<Entitlement[]> {
        return this.getEntitlements();
    }
}
