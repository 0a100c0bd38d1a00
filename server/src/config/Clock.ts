export class Clock {
  /** An ISO instant in UTC. */
  now(): string {
    return new Date().toISOString();
  }
}
