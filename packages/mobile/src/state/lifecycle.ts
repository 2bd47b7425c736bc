import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, when the session and every stored value are in the store. */
export const appStarted = createAction('lifecycle/appStarted');
export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');
export const connectionLost = createAction('lifecycle/connectionLost');
/** The phone has a network link again after the server was unreachable. */
export const connectionRestored = createAction('lifecycle/connectionRestored');
