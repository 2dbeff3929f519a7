import { LOOPBACK_HOST } from './emulators/emulatorSuites';

export const METRO_PORT = 8081;
export const METRO_ORIGIN = `http://${LOOPBACK_HOST}:${METRO_PORT}`;

/** Metro serves HTML files as assets. */
export const PREVIEW_PAGE_PATH = '/assets/dev/preview/index.html';
export const PHONE_PAGE_PATH = '/assets/dev/preview/phone.html';
