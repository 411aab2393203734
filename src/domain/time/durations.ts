export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How long Undo is offered, in the app and on the widget. */
export const UNDO_TIMEOUT_MS = 5 * SECOND_MS;
