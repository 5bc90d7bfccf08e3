/** The environment in which `expo start` serves the dev entry as the browser preview. */
export function createMetroEnvironment(apiUrl: string): Record<string, string> {
  return {
    EXPO_PUBLIC_FOLDER: 'dev/public',
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  };
}
