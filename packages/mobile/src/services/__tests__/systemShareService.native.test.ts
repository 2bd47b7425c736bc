import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { systemShareService } from '../systemShareService';

const mockFiles = new Map<string, unknown>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn().mockResolvedValue({ uri: 'file:///print/random.pdf' }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn().mockResolvedValue('cG5n') }));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => {
    class FakeEntry {
        uri: string;
        constructor(...segments: (string | FakeEntry)[]) {
            this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
        }
        create = () => {};
        write = (content: unknown) => mockFiles.set(this.uri, content);
        base64 = async () => mockFiles.get(this.uri);
        move = async (destination: FakeEntry) => destination.write(mockFiles.get(this.uri));
        delete = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => mockFiles.delete(uri));
    }
    return { File: FakeEntry, Directory: FakeEntry, Paths: { cache: 'file:///cache' } };
});

const REPORT = { fileName: 'report.pdf', html: '<head></head>' };

beforeEach(() => {
    mockFiles.clear();
    mockFiles.set('file:///font.ttf', 'Zm9udA==').set('file:///print/random.pdf', 'pdf content');
});

describe('systemShareService', () => {
    it('shares a file under its own name and type', async () => {
        await systemShareService.shareFile({ fileName: 'export.zip', mimeType: 'application/zip', content: new Uint8Array([1]) });

        expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/export.zip', { mimeType: 'application/zip' });
    });

    it('requests an image in points on iOS and in pixels on Android', async () => {
        jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

        await systemShareService.shareViewImage({
            fileName: 'badge.png',
            viewRef: { current: null },
            widthPx: 1080,
            heightPx: 1350,
        });

        const expectedSize = Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
        expect(captureRef).toHaveBeenLastCalledWith(expect.anything(), expect.objectContaining(expectedSize));
    });

    it('renames a printed PDF before sharing it', async () => {
        await systemShareService.sharePdf(REPORT);

        expect(mockFiles.get('file:///cache/shared/report.pdf')).toBe('pdf content');
    });

    it('inlines the figure font in a PDF', async () => {
        await systemShareService.sharePdf(REPORT);

        expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toContain('url("data:font/ttf;base64,Zm9udA==")');
    });

    it('deletes the cached copies of shared files', async () => {
        await systemShareService.sharePdf(REPORT);

        await systemShareService.deleteSharedFiles();

        expect(mockFiles.has('file:///cache/shared/report.pdf')).toBe(false);
    });
});
