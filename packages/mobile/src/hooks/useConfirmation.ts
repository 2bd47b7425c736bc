import { createContext, useContext } from 'react';

export interface ConfirmationOptions {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a confirmation dialog and resolves to the user's answer. */
export function useConfirmation(): RequestConfirmation {
    const requestConfirmation = useContext(ConfirmationContext);
    if (requestConfirmation === null) {
        throw new Error('useConfirmation requires a ConfirmationProvider');
    }
    return requestConfirmation;
}
