export const SESSION_KEY = 'wishfall.session';
export const QUERY_CACHE_KEY = 'wishfall.queryCache';
