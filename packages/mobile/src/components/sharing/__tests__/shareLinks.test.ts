import { listVisibleLinks } from '../shareLinks';

function listVisibleIds(links) {
    const completeLinks = links.map((link) => ({ viewerId: null, expiresAt: '2027-01-20T00:00:00Z', ...link }));
    return listVisibleLinks(completeLinks, new Date('2027-01-16T00:00:00Z')).map((link) => link.id);
}

describe('listVisibleLinks', () => {
    it('orders the links active, pending, expired, revoked', () => {
        const links = [
            { id: 'revoked', status: 'revoked', viewerId: 'coach' },
            { id: 'expired', status: 'pending', expiresAt: '2027-01-15T00:00:00Z' },
            { id: 'pending', status: 'pending' },
            { id: 'active', status: 'active', viewerId: 'parent' },
        ];

        expect(listVisibleIds(links)).toEqual(['active', 'pending', 'expired', 'revoked']);
    });

    it('omits the revoked link of a viewer who has been invited again', () => {
        const links = [
            { id: 'revoked', status: 'revoked', viewerId: 'coach' },
            { id: 'active', status: 'active', viewerId: 'coach' },
        ];

        expect(listVisibleIds(links)).toEqual(['active']);
    });

    it('omits a revoked code that nobody used', () => {
        expect(listVisibleIds([{ id: 'revoked', status: 'revoked' }])).toEqual([]);
    });
});
