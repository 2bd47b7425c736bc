import { FakeBillingService } from '../FakeBillingService';

describe('FakeBillingService', () => {
    it.each([
        ['getEntitlements', []],
        ['purchase', ['full_access']],
        ['restore', []],
    ])('returns the fixed entitlement from %s', async (methodName, methodArguments) => {
        const entitlements = await new FakeBillingService()[methodName](...methodArguments);

        expect(entitlements).toEqual([{ productId: 'full_access', expiresAt: null }]);
    });

    it('rejects the purchase of an unknown product', async () => {
        await expect(new FakeBillingService().purchase('team_plan')).rejects.toThrow('Unknown productId=team_plan');
    });
});
