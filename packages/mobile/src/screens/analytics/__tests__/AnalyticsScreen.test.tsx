import { buildCareer, buildGame, buildShots } from '@creasebook/shared/src/__tests__/builders';
import { act, screen } from '@testing-library/react-native';

import { MIXED_LENGTH_SEASONS } from './mixedLengthSeasons';
import { openAnalytics } from './openAnalytics';
import { advanceTime, chooseOption, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { TestPhone } from '../../../../test/TestPhone';
import { signInWithSecret } from '../../../state/session';

describe('Analytics', () => {
    it('asks for a finished game while the only game is live', async () => {
        await openAnalytics({ 2025: [buildGame(buildShots(3, 0), { status: 'live', result: null, minutesPlayed: null })] });

        expect(screen.getByText('Finish a game to see analytics')).toBeOnTheScreen();
    });

    it('opens on the current season among those with a finished game', async () => {
        await openAnalytics({ ...MIXED_LENGTH_SEASONS, 2026: [] });

        expect(screen.getByLabelText('Overall: 80 shots, 73 saves, 7 goals, save percentage .913')).toBeOnTheScreen();
    });

    it('pools every season for "All seasons"', async () => {
        await openAnalytics(MIXED_LENGTH_SEASONS);
        await chooseOption('Season', 'All seasons');

        expect(screen.getByLabelText('Overall: 120 shots, 108 saves, 12 goals, save percentage .900')).toBeOnTheScreen();
    });

    it('names a chosen season that has no finished game', async () => {
        await openAnalytics({ ...MIXED_LENGTH_SEASONS, 2026: [] });
        await chooseOption('Season', '2026–27');

        expect(screen.getByText('2026–27 has no finished games yet.')).toBeOnTheScreen();
    });

    it("shows a viewer the linked goaltender's figures", async () => {
        const phone = new TestPhone();
        const owner = phone.server.seedAccount().user;
        const { user: viewer, deviceSecret } = phone.server.seedAccount({ displayName: 'Demo Parent', role: 'viewer' });
        phone.server.seedRecords(owner.id, buildCareer(MIXED_LENGTH_SEASONS));
        phone.server.seedShareLink(owner.id, { viewerId: viewer.id });
        await renderApp(phone, { deviceSecret, url: `/goaltender/${owner.id}/analytics` });

        expect(screen.getByLabelText('GAA: 2.45')).toBeOnTheScreen();
    });

    it('says that the figures are incomplete while the first download is unfinished', async () => {
        const phone = new TestPhone();
        const { user, deviceSecret } = phone.server.seedAccount();
        phone.server.seedRecords(user.id, buildCareer({ 2025: Array(101).fill(buildGame(buildShots(1, 0))) }));
        const { store } = await renderApp(phone);
        const firstPage = phone.network.holdNextResponse('POST /sync');
        await act(() => store.dispatch(signInWithSecret(deviceSecret)));
        await advanceTime();
        phone.network.holdNextRequest('POST /sync');
        await act(() => firstPage.release());
        await pressControl('tab', 'Analytics');

        expect(screen.getByText('Some games haven’t downloaded yet, so these numbers are incomplete.')).toBeOnTheScreen();
    });

    it("explains GAA with the season's own game length", async () => {
        await openAnalytics({ 2025: [buildGame(buildShots(20, 2), { minutesPlayed: 30 })] });
        await pressButton(/How save % and GAA work/);

        expect(screen.getByText('2 goals × 45 minutes ÷ 30 minutes played = 3.00')).toBeOnTheScreen();
    });

    it('shares the season report while offline', async () => {
        const { phone } = await openAnalytics(MIXED_LENGTH_SEASONS);
        phone.network.goOffline();
        await pressButton('Share season report');

        expect(phone.share.sharePdf).toHaveBeenCalledWith({
            fileName: 'creasebook-season-2025-09-01.pdf',
            html: expect.stringContaining('Season report · Demo Goalie'),
        });
    });

    it('shows an error toast when printing the report fails', async () => {
        const { phone } = await openAnalytics(MIXED_LENGTH_SEASONS);
        phone.share.sharePdf.mockRejectedValue(new Error('ENOSPC'));
        await pressButton('Share season report');

        expect(screen.getByText('Couldn’t make the report')).toBeOnTheScreen();
    });
});

describe('acceptance check 10', () => {
    it('shows the independently calculated save percentage and GAA of two seasons with mixed game lengths', async () => {
        await openAnalytics(MIXED_LENGTH_SEASONS, 'Compare');

        expect(screen.getByLabelText('Save %: .875 versus .913, .038 better')).toBeOnTheScreen();
        expect(screen.getByLabelText('GAA: 3.14 versus 2.45, 0.69 better')).toBeOnTheScreen();
    });
});
