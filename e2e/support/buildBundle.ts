import { request } from '@playwright/test';
import { APP_URL } from './environment';

/** Metro builds on the first request, which can take longer than a test's timeout. */
export default async function buildBundle(): Promise<void> {
  const context = await request.newContext({ baseURL: APP_URL, timeout: 600_000 });
  const response = await context.get('/dev/index.bundle?platform=web&dev=true');
  if (!response.ok()) {
    throw new Error(`Metro failed to build the preview: ${await response.text()}`);
  }
  await context.dispose();
}
