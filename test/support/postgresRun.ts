// Runs a command with a throwaway cluster, in which each test server then makes its own database.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.ts';

const [program, ...args] = process.argv.slice(2);
const cluster = await startPostgres();
// Ctrl-C ends the command, and this process stays to stop the cluster.
process.on('SIGINT', () => {});
const { status } = spawnSync(program!, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: cluster.url },
});
cluster.stop();
process.exitCode = status ?? 1;
