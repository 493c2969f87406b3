export const MIN_BUDGET_PAISE = 1_000_00;
export const MAX_BUDGET_PAISE = 10_00_000_00;

export const MIN_REVIEW_LENGTH = 10;
/** Also the limit of a reply to a review. */
export const MAX_REVIEW_LENGTH = 1000;

export const MAX_RESERVED_ROOM_COUNT = 500;
export const MAX_FLIGHT_LENGTH = 20;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_MEGABYTES = { image: 20, video: 200 };
