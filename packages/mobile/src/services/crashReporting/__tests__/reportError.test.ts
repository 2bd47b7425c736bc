import { OfflineError } from '../../api';
import { reportError } from '../reportError';

describe('reportError', () => {
    it('records an error', () => {
        const recordError = jest.fn();

        reportError({ recordError }, new Error('disk is full'));

        expect(recordError).toHaveBeenCalledWith(new Error('disk is full'));
    });

    it('does not record being offline', () => {
        const recordError = jest.fn();

        reportError({ recordError }, new OfflineError('GET /me received no response'));

        expect(recordError).not.toHaveBeenCalled();
    });

    it('records only the type of a thrown value that is not an error', () => {
        const recordError = jest.fn();

        reportError({ recordError }, { displayName: 'Demo Goalie' });

        expect(recordError).toHaveBeenCalledWith(new Error('A value of type object was thrown'));
    });

    it('does not throw when the reporter throws', () => {
        const recordError = () => {
            throw new Error('reporter is unavailable');
        };

        expect(() => reportError({ recordError }, new Error('disk is full'))).not.toThrow();
    });
});
