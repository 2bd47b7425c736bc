import { useRef, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface Submission<Arguments extends unknown[]> {
    submit: (...args: Arguments) => Promise<void>;
    isSubmitting: boolean;
}

/** Wraps `action` so that a call is ignored while an earlier one is running or began less than 600 ms ago. */
export function useSubmitOnce<Arguments extends unknown[]>(action: (...args: Arguments) => unknown): Submission<Arguments> {
    const [isSubmitting, setIsSubmitting] = useState(false);
    const lastCall = useRef({ startTime: -Infinity, isRunning: false });

    async function submit(...args: Arguments): Promise<void> {
        const startTime = performance.now();
        if (lastCall.current.isRunning || startTime - lastCall.current.startTime < DOUBLE_TAP_INTERVAL_MS) {
            return;
        }
        lastCall.current = { startTime, isRunning: true };
        setIsSubmitting(true);
        try {
            await action(...args);
        } finally {
            lastCall.current.isRunning = false;
            setIsSubmitting(false);
        }
    }

    return { submit, isSubmitting };
}
