export interface PushMessage {
  jobId: string;
  title: string;
  body: string;
}

/** Where word of other people's edits comes from. */
export interface PushChannel {
  /** Asks the person's leave to notify them, and says whether they gave it. */
  register(): Promise<boolean>;
  /** Gives the function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
