import { captureRef } from 'react-native-view-shot';

import { embedFigureFont, getFigureFontAsset } from '../../src/services/figureFont';
import type { ShareService } from '../../src/services/types';

const objectUrls: string[] = [];

function downloadUrl(fileName: string, url: string): void {
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function downloadContent(fileName: string, content: BlobPart): void {
    const url = URL.createObjectURL(new Blob([content]));
    objectUrls.push(url);
    downloadUrl(fileName, url);
}

/** Downloads what a phone would send to the share sheet. A PDF arrives as its HTML source, ready to print. */
export const downloadShareService: ShareService = {
    shareText: async (message) => downloadContent('message.txt', message),
    shareFile: async ({ fileName, content }) => downloadContent(fileName, new Uint8Array(content)),
    async sharePdf({ fileName, html }) {
        const fontUrl = new URL(getFigureFontAsset().uri, location.href).href;
        downloadContent(`${fileName}.html`, embedFigureFont(html, fontUrl));
    },
    async shareViewImage({ fileName, viewRef, widthPx, heightPx }) {
        downloadUrl(fileName, await captureRef(viewRef, { format: 'png', result: 'data-uri', width: widthPx, height: heightPx }));
    },
    deleteSharedFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
