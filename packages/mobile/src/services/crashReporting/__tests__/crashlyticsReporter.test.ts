import { recordError, setUserId } from '@react-native-firebase/crashlytics';

import { crashlyticsReporter } from '../crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => 'instance',
    recordError: jest.fn(),
    setUserId: jest.fn().mockResolvedValue(null),
}));

describe('crashlyticsReporter', () => {
    it('passes an error to Crashlytics', () => {
        crashlyticsReporter.recordError(new Error('disk is full'));

        expect(recordError).toHaveBeenCalledWith('instance', new Error('disk is full'));
    });

    it('clears the user id with an empty string, because Crashlytics refuses null', () => {
        crashlyticsReporter.setUserId(null);

        expect(setUserId).toHaveBeenCalledWith('instance', '');
    });
});
