import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { DevServerClient } from '../simulator/DevServerClient';
import { seedEvents } from '../simulator/sampleEvents';
import { DEFAULT_SIMULATOR_STATE } from '../simulator/simulatorState';
import { createServerCommandStarter, startExpoCommand } from './devCommands';
import { SetupError, SubprocessError, waitUntilServing } from './subprocess';

const API_URL = DEFAULT_SIMULATOR_STATE.apiUrl;
const API_PORT = Number(new URL(API_URL).port);
const APP_PORT = 8081;

async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new SetupError(`Port ${port} is in use: stop the program that listens on it.`);
  });
  server.close();
}

async function startDev(): Promise<void> {
  const mapFile = process.env.DEV_MAP_FILE;
  // npm runs a script in the project root, and keeps the caller's directory in INIT_CWD.
  const callerDirectory = process.env.INIT_CWD ?? '.';
  const startServerCommand = createServerCommandStarter({
    DEV_MAP_FILE: mapFile ? path.resolve(callerDirectory, mapFile) : undefined,
  });
  await Promise.all([API_PORT, APP_PORT].map(assertPortIsFree));
  await startServerCommand(['prepare']).completion;

  const api = startServerCommand(['serve-api', String(API_PORT)]);
  await waitUntilServing(`${API_URL}/health`, api);
  await seedEvents(new DevServerClient(API_URL));
  console.log(`\nAPI: ${API_URL}\nApp: http://localhost:${APP_PORT}\n`);

  const bundler = startExpoCommand(['start', '--web', '--port', String(APP_PORT)]);
  await Promise.race([api.completion, bundler.completion]);
}

// Exiting stops every subprocess that still runs.
process.on('SIGINT', () => process.exit(0));
process.on('SIGTERM', () => process.exit(0));
startDev().then(
  () => process.exit(0),
  (error: unknown) => {
    if (!(error instanceof SubprocessError)) {
      console.error(error instanceof SetupError ? error.message : error);
    }
    process.exit(1);
  },
);
