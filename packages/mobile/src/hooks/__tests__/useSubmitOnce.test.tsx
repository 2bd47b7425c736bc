import { act, renderHook } from '@testing-library/react-native';

import { useSubmitOnce } from '../useSubmitOnce';

async function submitTwice(action: () => unknown, intervalMs: number) {
    jest.useFakeTimers();
    const { result } = renderHook(() => useSubmitOnce(action));
    await act(async () => void result.current.submit().catch(() => {}));
    jest.advanceTimersByTime(intervalMs);
    await act(async () => void result.current.submit());
}

describe('useSubmitOnce', () => {
    it('ignores the second tap of a double tap', async () => {
        const action = jest.fn();

        await submitTwice(action, 200);

        expect(action).toHaveBeenCalledTimes(1);
    });

    it('ignores a call while the action is running', async () => {
        const action = jest.fn(() => new Promise(() => {}));

        await submitTwice(action, 5000);

        expect(action).toHaveBeenCalledTimes(1);
    });

    it('allows a retry after the action fails', async () => {
        const action = jest.fn().mockRejectedValueOnce(new Error('Request failed'));

        await submitTwice(action, 1000);

        expect(action).toHaveBeenCalledTimes(2);
    });
});
