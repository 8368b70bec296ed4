export const TEST_PORTS = { app: 8181, api: 3100, smtp: 1125, inbox: 1180 };

/** With E2E_APP_URL set, the tests use a running `npm run dev` in place of their own servers. */
export const usesRunningApp = process.env.E2E_APP_URL !== undefined;

export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${TEST_PORTS.app}`;
export const API_URL = `http://localhost:${usesRunningApp ? 3000 : TEST_PORTS.api}`;
export const INBOX_URL = `http://127.0.0.1:${usesRunningApp ? 1080 : TEST_PORTS.inbox}`;
