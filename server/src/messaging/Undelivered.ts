/** Why a message did not go, in words for the office. The queue tries a passing failure again by itself. */
export class Undelivered extends Error {
  constructor(
    readonly nature: 'passing' | 'permanent',
    message: string,
  ) {
    super(message);
  }
}
