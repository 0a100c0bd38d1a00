export interface Command {
  /** Its words, such as `key show`. */
  name: string;
  /** Names for what must follow them. */
  operands?: string[];
  /** The switches that it takes, such as `--force`. */
  switches?: string[];
  summary: string;
  run(operands: string[], switches: string[]): void | Promise<void>;
}

/** How the operator runs this program. In a checkout it is not on the PATH. */
export const PROGRAM =
  process.env.npm_lifecycle_event === 'start' ? 'npm start --' : 'vanbook';
