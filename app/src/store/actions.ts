import {createAction} from '@reduxjs/toolkit';

/** Puts every slice that may hold personal data back to its first state. */
export const wiped = createAction('wiped');

/** A link went, here or on the server. The payload is its municipality's id. */
export const cityDropped = createAction<string>('cityDropped');
