import {PREVIEW_HOST} from '../../../dev/previewAddress';

/** The default differs from the preview's, so that tests can run beside `npm run dev`. */
export const TEST_PORT = process.env.PORT ?? '5174';
export const TEST_URL = `http://${PREVIEW_HOST}:${TEST_PORT}`;

/** Includes the port, so that one run never deletes the profiles of another. */
export const TEST_PROFILE_PREFIX = `test-${TEST_PORT}-`;
