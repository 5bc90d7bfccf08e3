/** `npm run dev`: prepares the database, then runs every development process until Ctrl-C. */
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEMO_EMAILS, DEMO_PASSWORD, MODERATOR_EMAIL } from './constants';
import { createMetroEnvironment } from './metro';
// The demo stores run in this process, so they are listening before the seed reads them.
import './stores/main';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const { API_PORT = '8000', DEMO_STORES_PORT = '8100', METRO_PORT = '8081' } = process.env;

const METRO_COMMAND: ConcurrentlyCommandInput = {
  name: 'metro',
  command: `expo start --localhost --port ${METRO_PORT}`,
  env: createMetroEnvironment(`http://localhost:${API_PORT}`),
};

const ADDRESSES = `
  App preview    http://localhost:${METRO_PORT}  (the first load takes about half a minute)
  Demo stores    http://localhost:${DEMO_STORES_PORT}  (product links to paste)
  API            http://localhost:${API_PORT}
  Admin console  http://localhost:${API_PORT}/admin  (${MODERATOR_EMAIL})

  Logins         ${Object.values(DEMO_EMAILS).join(', ')}
  Password       ${DEMO_PASSWORD}
`;

function buildPythonCommand(name: string, options = ''): ConcurrentlyCommandInput {
  return { name, command: `.venv/bin/python -m dev.${name} ${options}`, cwd: SERVER_DIRECTORY };
}

async function runProcesses(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    console.error('server/.venv is missing. Install the server packages as README.md describes.');
    process.exit(1);
  }
  const prepareOptions = process.argv.includes('--reset') ? '--reset' : '';
  await concurrently([buildPythonCommand('prepare', prepareOptions)], { raw: true }).result;
  console.log(ADDRESSES);
  const commands = [
    buildPythonCommand('api', '--reload'),
    buildPythonCommand('worker'),
    METRO_COMMAND,
  ];
  await concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' })
    .result;
}

runProcesses().then(
  () => process.exit(0),
  () => process.exit(1),
);
