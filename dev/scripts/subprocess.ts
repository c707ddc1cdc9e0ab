import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** A failure that is reported as one line, without a stack trace. */
export class SetupError extends Error {}

/** A subprocess has failed, and has printed its own error. */
export class SubprocessError extends Error {}

export interface Subprocess {
  /** Rejects when the process fails before `stop` is called. */
  completion: Promise<void>;
  stop: () => Promise<void>;
}

export interface OutputOptions {
  /** Discards standard output. Errors are still printed. */
  isQuiet?: boolean;
}

/** Starts a process that shares this one's output and does not outlive it. */
export function startSubprocess(
  command: string,
  args: string[],
  { isQuiet, ...options }: SpawnOptions & OutputOptions,
): Subprocess {
  const stdout = isQuiet ? 'ignore' : 'inherit';
  const child = spawn(command, args, { ...options, stdio: ['ignore', stdout, 'inherit'] });
  process.once('exit', () => child.kill());
  const completion = once(child, 'exit').then(([exitCode, signal]) => {
    if (exitCode !== 0 && !child.killed) {
      throw new SubprocessError(`${command} ${args.join(' ')} ended with ${exitCode ?? signal}`);
    }
  });
  return {
    completion,
    async stop() {
      child.kill();
      await completion;
    },
  };
}

/** Resolves when `url` answers with a 2xx status, and rejects when `subprocess` fails first. */
export async function waitUntilServing(url: string, subprocess: Subprocess): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await Promise.race([sleep(POLL_INTERVAL_MS), subprocess.completion]);
  }
}
