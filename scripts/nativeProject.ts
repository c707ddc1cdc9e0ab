import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'plugins',
  'src',
];

/** Release settings that do not depend on a developer's `.env`. Nothing connects to the address. */
const ENVIRONMENT = {
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  API_URL: 'https://api.example.com',
  GOOGLE_IOS_CLIENT_ID: '123-ios.apps.googleusercontent.com',
};

/** Runs a Node script and returns its output. Throws, with its error output, when it fails. */
export function runNode(
  directory: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, args, {
    cwd: directory,
    env: { ...process.env, ...ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns a temporary copy of the project, since prebuild also rewrites `package.json`. */
export function copyProject(): string {
  const directory = mkdtempSync(join(tmpdir(), 'roadcue-native-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, join(directory, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  return directory;
}

export function runPrebuild(directory: string): void {
  runNode(directory, ['node_modules/expo/bin/cli', 'prebuild', '--no-install']);
}
