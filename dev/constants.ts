export const REFRESH_TOKEN_KEY = 'wishfall.dev.refreshToken';

/** The accounts that `server/dev/seed` creates. */
export const DEMO_PASSWORD = 'wishfall-demo';
export const DEMO_EMAILS = {
  demo: 'demo@example.com',
  empty: 'empty@example.com',
  full: 'full@example.com',
};
export const MODERATOR_EMAIL = 'moderator@example.com';
