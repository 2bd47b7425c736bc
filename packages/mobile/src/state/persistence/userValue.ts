import type { UnknownAction } from '@reduxjs/toolkit';

import type { ValueFormat } from '../../storage';
import type { RootState } from '../types';

/** A small value that a slice keeps for each user id and that survives a restart. */
export interface UserValue<Value = unknown> extends ValueFormat<Value> {
    /** The last segment of the storage key. */
    name: string;
    selectValues(state: RootState): Record<string, Value>;
    /** Returns the action that replaces what `selectValues` returns with `values`. */
    createLoadedAction(values: Record<string, Value>): UnknownAction;
}

/** Checks that the schema, the selector and the action agree on `Value`. The result belongs in `USER_VALUES`. */
export function defineUserValue<Value>(definition: UserValue<Value>): UserValue {
    return definition;
}
