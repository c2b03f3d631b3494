export const PRODUCT_NAME = 'Support Workspace';

export const REQUEST_TIMEOUT_MS = 15_000;
/** Ten megabytes take longer than that on a poor connection. */
export const FILE_TIMEOUT_MS = 120_000;

/** The web build is served below this path. */
export const WEB_BASE_PATH = 'app';
