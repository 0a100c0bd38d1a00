/** Why a message did not go, in words for the office. The queue tries a passing failure again by itself. */
export class Undelivered extends Error {
  constructor(
    readonly nature: 'passing' | 'permanent',
    message: string,
  ) {
    super(message);
  }
}

/** Whether to risk sending it twice is left to the office. */
export const mayHaveGone = (why: string): Undelivered =>
  new Undelivered('permanent', `${why} Retry only if it did not arrive.`);
