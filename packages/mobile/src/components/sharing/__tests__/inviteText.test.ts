import { createInviteMessage, findInviteCode } from '../inviteText';

describe('findInviteCode', () => {
    it.each(['K7MQ4X', 'k7mq4x', ' K7M Q4X\n', 'k7m-q4x', 'K7M–Q4X', 'Here you go: K7MQ4X. Thanks!'])(
        'finds the code in %j',
        (text) => {
            expect(findInviteCode(text)).toBe('K7MQ4X');
        }
    );

    it('finds the code in an invite message from a goaltender whose name looks like a code', () => {
        const message = createInviteMessage({ ownerName: 'KEEPER', code: 'K7MQ4X', expiresAt: '2027-01-23T20:00:00Z' });

        expect(findInviteCode(message)).toBe('K7MQ4X');
    });

    it.each(['', 'K7MQ4', 'K7MQ4XY', 'See you at the rink', 'K7MQ4X or R9TB2C'])('finds no code in %j', (text) => {
        expect(findInviteCode(text)).toBeNull();
    });
});
