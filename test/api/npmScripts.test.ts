import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));

// npm adds arguments to the end of a script, and passes signals only to the shell that it started.
test.skipIf(process.platform === 'win32').each(['start', 'demo'])(
  'the %s script gives Node its arguments, and the shell’s place',
  name => {
    const folder = mkdtempSync(join(tmpdir(), 'vanbook-test-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'node'), '#!/bin/sh\necho $$ "$@"', {
      mode: 0o755,
    });
    const { pid, stdout } = spawnSync(`${scripts[name]} key show`, {
      shell: true,
      env: { PATH: folder },
      encoding: 'utf8',
    });
    expect(stdout).toMatch(new RegExp(`^${pid} .* key show\n$`));
  },
);
