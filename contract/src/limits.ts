export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_TITLE_LENGTH = 80;
export const MAX_NAME_LENGTH = 60;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_WINDOW_DAYS = 14;
export const LATE_UPLOAD_DAYS = 7;
export const MAX_COHOST_COUNT = 5;
export const MAX_HASHTAG_COUNT = 5;
export const MAX_PAGE_SIZE = 200;
export const MAX_PHOTO_PIXELS = 210_000_000;
export const MAX_PHOTO_BYTES = 256 * 1024 ** 2;
export const MAX_VIDEO_BYTES = 4 * 1024 ** 3;
export const MAX_VIDEO_PIXELS = 8192 * 4320;
export const MAX_VIDEO_HOURS = 6;
export const MIN_TAG_CONFIDENCE = 0.8;
