import { StartupError } from '../config/StartupError.ts';
import { backUp, restore } from './backups.ts';
import { PROGRAM, type Command } from './Command.ts';
import { keyNew, keySaved, keyShow } from './key.ts';
import { serve } from './serve.ts';
import { signInCode } from './signInCode.ts';

const COMMANDS: Command[] = [
  serve,
  backUp,
  restore,
  signInCode,
  keyShow,
  keySaved,
  keyNew,
];

const usageOf = ({ name, operands = [], switches = [] }: Command): string =>
  [name, ...operands, ...switches.map(flag => `[${flag}]`)].join(' ');

function help(): string {
  const width = Math.max(...COMMANDS.map(command => usageOf(command).length));
  return [
    `Usage: ${PROGRAM} [command]\n`,
    ...COMMANDS.map(
      command => `  ${usageOf(command).padEnd(width)}  ${command.summary}`,
    ),
    '\nSettings come from the environment, or from a .env file in the current folder.',
  ].join('\n');
}

export async function runCommand(args: string[]): Promise<void> {
  if (args[0] === 'help' || args.includes('--help') || args.includes('-h')) {
    console.log(help());
    return;
  }
  const switches = args.filter(arg => arg.startsWith('--'));
  const words = args.length
    ? args.filter(arg => !switches.includes(arg))
    : [serve.name];
  const command = COMMANDS.find(({ name }) =>
    name.split(' ').every((word, index) => words[index] === word),
  );
  if (!command)
    throw new StartupError(
      `“${args.join(' ')}” is not a command.\n\n${help()}`,
    );

  const operands = words.slice(command.name.split(' ').length);
  if (
    operands.length !== (command.operands?.length ?? 0) ||
    !switches.every(flag => command.switches?.includes(flag))
  ) {
    throw new StartupError(`Usage: ${PROGRAM} ${usageOf(command)}`);
  }
  await command.run(operands, switches);
}
