import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export const RATE_LIMIT_POST_COUNT = 20;
export const RATE_LIMIT_WINDOW_MS = 10 * millisecondsInMinute;
export const RATE_LIMIT_PAUSE_MS = 15 * millisecondsInMinute;

const CURATOR_PAUSE_DAYS = 7;
export const CURATOR_PAUSE_MS = CURATOR_PAUSE_DAYS * millisecondsInDay;
