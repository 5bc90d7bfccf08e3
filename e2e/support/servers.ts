import { createMetroEnvironment } from '../../dev/metro';
import {
  API_PORT,
  API_URL,
  DEMO_STORES_PORT,
  METRO_PORT,
  REPOSITORY_DIRECTORY,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './environment';

/** In start order: seeding the database reads the demo stores. */
export const SERVERS = [
  {
    name: 'stores',
    command: 'npx tsx dev/stores/main.ts',
    cwd: REPOSITORY_DIRECTORY,
    port: DEMO_STORES_PORT,
    env: SERVER_ENVIRONMENT,
  },
  {
    name: 'api',
    command: '.venv/bin/python -m dev.prepare --reset && .venv/bin/python -m dev.api',
    cwd: SERVER_DIRECTORY,
    port: API_PORT,
    env: SERVER_ENVIRONMENT,
  },
  {
    name: 'metro',
    command: `npx expo start --localhost --port ${METRO_PORT}`,
    cwd: REPOSITORY_DIRECTORY,
    port: METRO_PORT,
    env: createMetroEnvironment(API_URL),
  },
];
