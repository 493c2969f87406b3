export const ADVANCE_PERCENT = 20;
export const HOLD_MINUTES = 15;
export const BALANCE_DUE_DAYS = 7;
export const MAX_TRAVELLERS = 10;
/** The largest party that staff can book. */
export const MAX_GROUP_TRAVELLERS = 60;
/** The charges and credits of one request. */
export const MAX_ADJUSTMENT_COUNT = 10;
export const MAX_TRIP_DAYS = 30;
