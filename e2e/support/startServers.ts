/**
 * `npx tsx e2e/support/startServers.ts [stores] [api] [metro]` runs the named servers, or all of
 * them, until it is interrupted. Playwright reuses a running server and starts only the others.
 */
import concurrently from 'concurrently';
import { SERVERS } from './servers';

const names = process.argv.slice(2);
const selectedServers = SERVERS.filter(({ name }) => names.length === 0 || names.includes(name));

concurrently(selectedServers, { killOthersOn: ['failure'] }).result.catch(() => {
  process.exitCode = 1;
});
