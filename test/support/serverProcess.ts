import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Env } from './serverEnv.ts';
import { waitFor } from './waitFor.ts';

const MAIN = fileURLToPath(
  new URL('../../server/src/main.ts', import.meta.url),
);
const LOADER = import.meta.resolve('@oxc-node/core/register');

/** Runs a command that starts Vanbook, with no settings but those given. */
export function startProcess(
  [program, ...args]: string[],
  env: Env,
  cwd: string,
) {
  const child = spawn(program!, args, {
    cwd,
    env: { PATH: process.env.PATH, HOME: cwd, USERPROFILE: cwd, ...env },
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (printed.stderr += text));
  return {
    child,
    printed,
    ended: once(child, 'close').then(([status]) => ({
      status: status as number | null,
      ...printed,
    })),
    /** Gives the address once the server has printed it. */
    listening: () =>
      waitFor(
        'the server to listen',
        () => {
          if (child.exitCode !== null) throw new Error(printed.stderr);
          return /http:\/\/127\.0\.0\.1:\d+/.exec(printed.stdout)?.[0];
        },
        90,
      ),
  };
}

export type ServerProcess = ReturnType<typeof startProcess>;

/** Runs `vanbook` from source. */
export const vanbook = (args: string[], env: Env, cwd: string) =>
  startProcess([process.execPath, '--import', LOADER, MAIN, ...args], env, cwd);
