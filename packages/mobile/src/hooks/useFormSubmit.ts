import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDiscardGuard } from './useDiscardGuard';
import { useSubmitOnce } from './useSubmitOnce';

/**
 * Returns the press handler of a form screen's save button, which calls `onSave` once with the valid values. Until then,
 * closing the screen with changed values asks first.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    onSave: (output: Output) => void
): () => Promise<void> {
    const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
    return useSubmitOnce(
        form.handleSubmit((output) => {
            disableDiscardGuard();
            onSave(output);
        })
    ).submit;
}
