export const MAX_BOOKING_FILES = 200;
export const MAX_BOOKING_BYTES = 20 * 1024 * 1024;
export const MAX_DROP_BYTES = 200 * 1024 * 1024;
/** In one file, its attachments included. */
export const MAX_BOOKING_PAGES = 300;
/** Mail inside mail. */
export const MAX_MAIL_DEPTH = 5;
export const MAX_ATTACHMENTS = 200;
/** Of one mail, PDF or pasted text. */
export const MAX_BOOKING_LETTERS = 500_000;
export const MAX_FLIGHTS_IN_BOOKING = 200;
export const MAX_TRAVELLERS_IN_BOOKING = 200;

export const DROP_TOO_LARGE = 'Add at most 200 files, and 200 MB, at once.';
export const BOOKING_TOO_LARGE = 'A file can be at most 20 MB. Split it, or save it with smaller pictures.';
