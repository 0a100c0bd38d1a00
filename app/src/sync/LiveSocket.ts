import {
  HEARTBEAT_MS,
  type ChangeEvent,
  type ServerEvent,
} from '@vanbook/core/protocol/sync';
import type { ServerClient } from '../api/ServerClient';
import { backoffMs } from './Errand';

export type OpenSocket = (url: string) => WebSocket;

export interface SocketOptions {
  client: ServerClient;
  deviceId: string;
  openSocket: OpenSocket;
  onReady(): void;
  onChange(event: ChangeEvent): void;
  onDrop(): void;
}

const CONNECT_MS = 10_000;

/** Keeps a socket to `/events` open, reconnecting with backoff. */
export class LiveSocket {
  ready = false;
  private readonly options: SocketOptions;
  private socket?: WebSocket;
  /** Gives up on a silent socket, or opens the next. */
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(options: SocketOptions) {
    this.options = options;
  }

  /** Opens a new socket now, in place of any other. */
  connect(): void {
    const { client, deviceId, openSocket } = this.options;
    this.close();
    const socket = openSocket(`${client.server.replace(/^http/, 'ws')}/events`);
    const drop = (): void => {
      if (this.socket === socket) this.drop();
    };
    this.socket = socket;
    this.timer = setTimeout(drop, CONNECT_MS);
    socket.onerror = drop;
    socket.onclose = drop;
    socket.onopen = () => {
      client
        .sessionToken()
        .then(token => socket.send(JSON.stringify({ token, deviceId })))
        .catch(drop);
    };
    socket.onmessage = ({ data }) => {
      if (this.socket !== socket) return;
      clearTimeout(this.timer);
      this.timer = setTimeout(drop, HEARTBEAT_MS + CONNECT_MS);
      this.hear(JSON.parse(data));
    };
  }

  close(): void {
    const { socket } = this;
    this.socket = undefined;
    this.ready = false;
    clearTimeout(this.timer);
    socket?.close();
  }

  private hear(event: ServerEvent): void {
    if (event.type === 'ready') {
      this.ready = true;
      this.failures = 0;
      this.options.onReady();
    } else if (event.type !== 'heartbeat') {
      this.options.onChange(event);
    }
  }

  private drop(): void {
    this.close();
    if (!this.failures) this.options.onDrop();
    this.timer = setTimeout(() => this.connect(), backoffMs(this.failures++));
  }
}
