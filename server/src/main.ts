#!/usr/bin/env node
import 'reflect-metadata';
// Makes checking a batch of edits several times quicker. It must come before any schema.
import 'zod/compile';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { runCommand } from './cli/commands.ts';
import { StartupError } from './config/StartupError.ts';

try {
  if (existsSync('.env')) {
    // `process.loadEnvFile` takes a byte-order mark for part of the first name.
    const text = new TextDecoder().decode(readFileSync('.env'));
    if (text.includes('\0'))
      throw new StartupError('The .env file is not UTF-8. Save it as UTF-8.');
    const saved = parseEnv(text);
    for (const [name, value] of Object.entries(saved))
      process.env[name] ??= value;
  }
  await runCommand(process.argv.slice(2));
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    error instanceof StartupError
      ? message
      : `Vanbook could not run: ${message || code}`,
  );
  process.exit(1);
}
