import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { SetupError, startSubprocess, type OutputOptions, type Subprocess } from './subprocess';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

type Environment = Record<string, string | undefined>;

/** Returns a function that starts a command of `roadcue_dev` with `environment` added. */
export function createServerCommandStarter(
  environment: Environment,
): (args: string[], options?: OutputOptions) => Subprocess {
  const python = findServerPython();
  return (args, options) =>
    startSubprocess(python, ['-m', 'roadcue_dev', ...args], {
      ...options,
      cwd: path.join(DEV_DIRECTORY, 'server'),
      env: { ...process.env, ...environment },
    });
}

export function startExpoCommand(args: string[], options?: OutputOptions): Subprocess {
  const polyfill = require.resolve('./promiseWithResolvers.js');
  const cli = require.resolve('expo/bin/cli');
  return startSubprocess(process.execPath, ['--require', polyfill, cli, ...args], {
    ...options,
    cwd: DEV_DIRECTORY,
    // The dev entry needs no Expo account, and no check of versions against Expo's servers.
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

function findServerPython(): string {
  const probe = 'import sys, roadcue, aiosmtpd; print(sys.executable)';
  const poetry = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', probe], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  if (poetry.error) {
    throw new SetupError('Poetry 2 is not installed: see https://python-poetry.org/docs/.');
  }
  if (poetry.status !== 0) {
    throw new SetupError(
      "The server's packages are missing: with Python 3.12 or newer, run `poetry -C server install`.",
    );
  }
  return poetry.stdout.trim();
}
