import { ConsoleLogger, Logger } from '@nestjs/common';

const CONTEXT = 'Vanbook';

export const log = new Logger(CONTEXT);

/** Prints what Vanbook has to tell its operator as plain lines, and leaves out Nest's account of starting up. */
export class TerminalLogger extends ConsoleLogger {
  constructor() {
    super({
      logLevels: ['log', 'warn', 'error', 'fatal'],
      colors: process.stdout.isTTY === true,
    });
  }

  override log(message: unknown, context?: string): void {
    if (context === CONTEXT) console.log(message);
  }
}

/** Gives the error's kind, code and place, and never its message: drivers and mail servers quote customers' details there. */
export function logFailure(task: string, error: unknown): void {
  const {
    name = 'Error',
    code,
    message = '',
    stack = '',
  } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  log.error(
    [`${task} failed: ${name}${code ? ` (${code})` : ''}`, ...frames].join(
      '\n',
    ),
  );
}
