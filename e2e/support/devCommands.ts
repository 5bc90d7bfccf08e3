import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY, SERVER_ENVIRONMENT } from './environment';

/** Runs a module of server/dev against the test database and returns its standard output. */
export async function runDevCommand(moduleName: string, ...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    '.venv/bin/python',
    ['-m', `dev.${moduleName}`, ...args],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...SERVER_ENVIRONMENT } },
  );
  return stdout;
}
