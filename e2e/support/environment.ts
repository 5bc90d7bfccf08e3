import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const portBase = Number(process.env.E2E_PORT_BASE ?? 18000);

export const API_PORT = portBase;
export const DEMO_STORES_PORT = portBase + 1;
export const METRO_PORT = portBase + 2;

export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${METRO_PORT}`;

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');

function getDatabaseUrl(): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql:///postgres');
  url.pathname = `/wishfall_e2e_${portBase}`;
  return url.toString();
}

/** Runs with different port bases share no database and no files. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: getDatabaseUrl(),
  MEDIA_DIRECTORY: path.join(tmpdir(), `wishfall-e2e-media-${portBase}`),
  API_PORT: String(API_PORT),
  DEMO_STORES_PORT: String(DEMO_STORES_PORT),
};

/** Returns undefined when none is installed, which selects Playwright's own download. */
export function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  const directories = searchPath.split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
}

export function getDemoStoreUrl(store: string, pathname = '/'): string {
  return `http://${store}.localhost:${DEMO_STORES_PORT}${pathname}`;
}
