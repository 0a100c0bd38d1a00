import { newKey } from '../config/keyFile.ts';
import type { Command } from './Command.ts';
import { withDatabase } from './withDatabase.ts';

export const keyShow: Command = {
  name: 'key show',
  summary: 'Print the encryption key, having checked that it opens the data',
  run: () => withDatabase(({ settings }) => console.log(settings.key)),
};

export const keySaved: Command = {
  name: 'key saved',
  summary: 'Record that a copy of the key is kept away from this computer',
  async run() {
    await withDatabase(({ keys }) => keys.markSaved());
    console.log('Recorded. Vanbook will not ask about the key again.');
  },
};

export const keyNew: Command = {
  name: 'key new',
  summary: 'Print a random key for a new server’s VANBOOK_KEY',
  run: () => console.log(newKey()),
};
