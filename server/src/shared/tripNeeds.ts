/** How many days, from today, are checked for a missing driver or an unconfirmed stay. */
export const TRIP_NEED_DAY_COUNTS = { driver: 4, stay: 14 };
