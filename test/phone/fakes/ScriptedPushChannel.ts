import type {
  PushChannel,
  PushMessage,
} from '../../../app/src/services/PushChannel.ts';

/** Emits the messages that it was given, one at each call. */
export class ScriptedPushChannel implements PushChannel {
  private readonly listeners = new Set<(message: PushMessage) => void>();
  private readonly script: PushMessage[];

  constructor(script: PushMessage[]) {
    this.script = [...script];
  }

  async register() {
    return true;
  }

  onMessage(listener: (message: PushMessage) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitNext() {
    const message = this.script.shift()!;
    this.listeners.forEach(listener => listener(message));
  }
}
