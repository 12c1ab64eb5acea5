/** With AGAINST_DEV=1 the tests use a running `npm run dev`, which is quicker while writing one. */
export const againstDev = process.env.AGAINST_DEV === "1";

export const SERVER_PORT = againstDev ? 4000 : 4400;
export const PREVIEW_PORT = againstDev ? 8081 : 4401;

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const OFFICE_URL = againstDev ? "http://localhost:5173/admin" : `${SERVER_URL}/admin`;
