export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_TITLE_LENGTH = 100;
/** Applies to posts, comments and notes. */
export const MAX_BODY_LENGTH = 2000;
export const MAX_ID_LENGTH = 200;

export const DOSE_RANGE_G = { min: 0.1, max: 1000 };
/** Applies to brew water and to espresso yield. */
export const WATER_RANGE_G = { min: 1, max: 20000 };
export const MAX_DURATION_S = 24 * 60 * 60;

/** Brews, beans and visits are rated from 1 to this value. */
export const MAX_RATING = 5;
