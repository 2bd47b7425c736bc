import type { GameWithShots, Season } from '@creasebook/shared';

import { useServices } from './useServices';
import { useSubmitOnce } from './useSubmitOnce';
import { showToast } from '../components/common';
import { buildGameReport, buildSeasonReport, type Report, type ReportSource } from '../reports';
import { reportError } from '../services/crashReporting/reportError';
import { useAppStore } from '../state/hooks';
import { selectFinalGames } from '../state/records';
import { selectGoaltender } from '../state/sharing';

interface ReportActions {
    /** `game` must be final. */
    shareGameReport: (game: GameWithShots) => void;
    shareSeasonReport: (season: Season) => void;
}

/** Prints a report from the cached records and opens the share sheet. A failure is shown in a toast. */
export function useShareReport(): ReportActions {
    const { share, crashReporter } = useServices();
    const store = useAppStore();

    const { submit: shareReport } = useSubmitOnce(async (report: Report) => {
        try {
            await share.sharePdf(report);
        } catch (error) {
            reportError(crashReporter, error);
            showToast('Couldn’t make the report', {
                description: 'Check that your device has free space, then try again.',
                icon: 'alert-circle-outline',
            });
        }
    });

    function getReportSource(ownerId: string): ReportSource {
        const state = store.getState();
        return {
            goaltenderName: selectGoaltender(state, ownerId)?.displayName ?? '',
            finalGames: selectFinalGames(state, ownerId),
        };
    }

    return {
        shareGameReport: (game) => void shareReport(buildGameReport(getReportSource(game.ownerId), game)),
        shareSeasonReport: (season) => void shareReport(buildSeasonReport(getReportSource(season.ownerId), season)),
    };
}
