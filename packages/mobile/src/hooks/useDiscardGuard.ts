import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmation } from './useConfirmation';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Call the returned function after saving and before
 * navigating, to skip the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const isDisabled = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const options = { title: 'Discard your changes?', confirmLabel: 'Discard', cancelLabel: 'Keep editing', destructive: true };
        if (isDisabled.current || (await requestConfirmation(options))) {
            navigation.dispatch(data.action);
        }
    });

    return function disableGuard() {
        isDisabled.current = true;
    };
}
