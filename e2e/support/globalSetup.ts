import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createServerCommandStarter, startExpoCommand } from '../../dev/scripts/devCommands';
import { waitUntilServing } from '../../dev/scripts/subprocess';
import { findFreePort } from './ports';

/** Exports the dev entry and serves it at `E2E_APP_URL`, unless that already names a bundler. */
export default async function serveApp() {
  if (process.env.E2E_APP_URL) {
    return;
  }
  const startServerCommand = createServerCommandStarter({});
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'roadcue-export-'));
  const exportOptions = ['--platform', 'web', '--no-minify', '--output-dir', exportDirectory];
  await startExpoCommand(['export', ...exportOptions], { isQuiet: true }).completion;

  const port = await findFreePort();
  const fileServer = startServerCommand(['serve-export', port, exportDirectory]);
  process.env.E2E_APP_URL = `http://127.0.0.1:${port}`;
  await waitUntilServing(process.env.E2E_APP_URL, fileServer);

  return async () => {
    await fileServer.stop();
    await rm(exportDirectory, { recursive: true });
  };
}
