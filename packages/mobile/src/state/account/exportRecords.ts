import type { Export } from '@creasebook/shared';
import { delay } from 'es-toolkit';
import moment from 'moment';

import { requestApi } from '../session';
import { syncProfile } from '../sync';
import type { AppThunk } from '../types';

export type ExportStage = 'syncing' | 'building' | 'downloading';

interface ExportOptions {
    onStageChange: (stage: ExportStage) => void;
    /** Once it is aborted, polling stops and the share sheet does not open. */
    signal: AbortSignal;
}

/** The delay grows by one step per poll, so a small export is fetched at once and polling ends after about two minutes. */
const POLL_DELAY_STEP_MS = 250;
const MAX_POLL_COUNT = 30;
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Returns the export once its status is no longer `pending`, `signal` is aborted, or MAX_POLL_COUNT is reached. */
function buildExport(userId: string, signal: AbortSignal): AppThunk<Promise<Export>> {
    return async (dispatch) => {
        let exportJob = await dispatch(requestApi<Export>(userId, { method: 'POST', url: '/exports' }));
        for (let pollCount = 0; exportJob.status === 'pending' && pollCount < MAX_POLL_COUNT && !signal.aborted; pollCount++) {
            await delay((pollCount + 1) * POLL_DELAY_STEP_MS);
            exportJob = await dispatch(requestApi<Export>(userId, { url: `/exports/${exportJob.id}` }));
        }
        return exportJob;
    };
}

/** Syncs, has the server build a zip of CSV files, downloads it and opens the share sheet. */
export function exportRecords(userId: string, { onStageChange, signal }: ExportOptions): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { share }) => {
        onStageChange('syncing');
        await dispatch(syncProfile(userId));

        onStageChange('building');
        const { id, status } = await dispatch(buildExport(userId, signal));
        if (signal.aborted) {
            return;
        }
        if (status !== 'ready') {
            throw new Error(`Export id=${id} has status=${status}; expected ready`);
        }

        onStageChange('downloading');
        const archive = await dispatch(
            requestApi<ArrayBuffer>(userId, {
                url: `/exports/${id}/file`,
                responseType: 'arraybuffer',
                timeout: DOWNLOAD_TIMEOUT_MS,
            })
        );
        if (!signal.aborted) {
            const fileName = `creasebook-${moment().format('YYYY-MM-DD')}.zip`;
            await share.shareFile({ fileName, mimeType: 'application/zip', content: new Uint8Array(archive) });
        }
    };
}
