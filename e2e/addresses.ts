export const SERVER_URL = `http://127.0.0.1:${process.env.E2E_PORT ?? 4319}`;

/** Playwright empties `test-results` before each run. */
export const DATA_FOLDER = 'test-results/data';
