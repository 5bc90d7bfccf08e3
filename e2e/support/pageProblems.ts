import type { BrowserContext } from '@playwright/test';

const EXPECTED_MESSAGES = [
  // Chromium logs every 4xx or failed request, including those that the app handles.
  'Failed to load resource',
  'WebSocket connection to',
  // Screenshots turn this setting on.
  '[Reanimated] Reduced motion setting is enabled',
];

function isThirdPartyUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && !['localhost', '127.0.0.1'].includes(hostname);
}

/** Collects console errors and warnings, uncaught errors and requests to third-party hosts. */
export function collectPageProblems(context: BrowserContext): string[] {
  const problems: string[] = [];

  context.on('console', message => {
    const isExpected = EXPECTED_MESSAGES.some(prefix => message.text().startsWith(prefix));
    if (['error', 'warning'].includes(message.type()) && !isExpected) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', webError => problems.push(`uncaught: ${webError.error().stack}`));
  context.on('request', request => {
    // A demo store is a third party too, unless the user opened its page.
    const isStorePage = request.isNavigationRequest() || isThirdPartyUrl(request.frame().url());
    if (isThirdPartyUrl(request.url()) && !isStorePage) {
      problems.push(`third-party request: ${request.url()}`);
    }
  });
  return problems;
}
