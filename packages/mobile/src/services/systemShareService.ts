import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { embedFigureFont, getFigureFontAsset } from './figureFont';
import type { ShareService } from './types';

/** US Letter, in points. expo-print sets the Android WebView's text zoom only when `textZoom` is given. */
const PAGE_OPTIONS = { width: 612, height: 792, textZoom: 100 };

function getSharedFilesDirectory(): Directory {
    const directory = new Directory(Paths.cache, 'shared');
    directory.create({ idempotent: true });
    return directory;
}

/** The file outlives the share sheet, because the receiving app can read it later. */
async function writeAndShareFile(fileName: string, mimeType: string, writeFile: (file: File) => unknown): Promise<void> {
    const file = new File(getSharedFilesDirectory(), fileName);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
}

export const systemShareService: ShareService = {
    async shareText(message) {
        await Share.share({ message });
    },

    async shareFile({ fileName, mimeType, content }) {
        await writeAndShareFile(fileName, mimeType, (file) => file.write(content));
    },

    async shareViewImage({ fileName, viewRef, widthPx, heightPx }) {
        // view-shot takes the size in points on iOS and in pixels on Android.
        const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
        const base64 = await captureRef(viewRef, {
            format: 'png',
            result: 'base64',
            width: widthPx / scale,
            height: heightPx / scale,
        });
        await writeAndShareFile(fileName, 'image/png', (file) => file.write(base64, { encoding: 'base64' }));
    },

    async sharePdf({ fileName, html }) {
        // The iOS print renderer cannot load local files, so the font is inlined.
        const font = await getFigureFontAsset().downloadAsync();
        const fontUrl = `data:font/ttf;base64,${await new File(font.localUri ?? font.uri).base64()}`;
        const { uri } = await printToFileAsync({ html: embedFigureFont(html, fontUrl), ...PAGE_OPTIONS });
        await writeAndShareFile(fileName, 'application/pdf', (file) => new File(uri).move(file, { overwrite: true }));
    },

    async deleteSharedFiles() {
        getSharedFilesDirectory().delete();
    },
};
