import type { OnModuleDestroy, OnModuleInit } from '@nestjs/common';
import { WebSocketGateway, type OnGatewayConnection } from '@nestjs/websockets';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { getOrMake } from '@vanbook/core/engine/source';
import { validate } from '@vanbook/core/engine/validate';
import {
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  helloSchema,
} from '@vanbook/core/protocol/sync';
import type { RawData, WebSocket } from 'ws';
import { Sessions } from '../auth/Sessions.ts';
import { Broadcasts } from '../database/Broadcasts.ts';
import { Counters } from '../database/Counters.ts';
import { Ledger } from '../sync/Ledger.ts';
import { CLOSE_TROUBLED, Room, send, type Listener } from './Room.ts';

const HELLO_MS = 10_000;

/** A database that is down says nothing against a session. */
const closeCodeFor = (error: unknown): number =>
  error instanceof Refusal || error instanceof SyntaxError
    ? CLOSE_UNAUTHORIZED
    : CLOSE_TROUBLED;

@WebSocketGateway({ path: '/events', maxPayload: 4096 })
export class EventsGateway
  implements OnGatewayConnection, OnModuleInit, OnModuleDestroy
{
  private readonly rooms = new Map<string, Room>();
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly sessions: Sessions,
    private readonly ledger: Ledger,
    private readonly counters: Counters,
    private readonly broadcasts: Broadcasts,
  ) {}

  onModuleInit(): void {
    this.ledger.onCommit(commit => {
      const room = this.rooms.get(commit.businessId);
      if (room) room.lastCommit = commit;
    });
    this.broadcasts.subscribe(
      'changed',
      businessId => void this.rooms.get(businessId)?.catchUp(),
    );
    this.broadcasts.subscribe('resumed', () => void this.checkEveryone());
    this.broadcasts.subscribe('signed-out', sessionId => {
      for (const room of this.rooms.values()) {
        for (const { caller, socket } of room.listeners) {
          if (caller.sessionId === sessionId) socket.close(CLOSE_UNAUTHORIZED);
        }
      }
    });
    this.heartbeat = setInterval(() => void this.checkEveryone(), HEARTBEAT_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeat);
    this.rooms.clear();
  }

  handleConnection(socket: WebSocket): void {
    const patience = setTimeout(
      () => socket.close(CLOSE_UNAUTHORIZED),
      HELLO_MS,
    ).unref();
    socket.once('message', hello => {
      clearTimeout(patience);
      this.admit(socket, hello).catch(error =>
        socket.close(closeCodeFor(error)),
      );
    });
  }

  private async admit(socket: WebSocket, hello: RawData): Promise<void> {
    const { token, deviceId } = validate(
      helloSchema,
      JSON.parse(String(hello)),
    );
    const caller = await this.sessions.requireMember(token);
    if (socket.readyState !== socket.OPEN) return;
    const { businessId } = caller;
    const room = getOrMake(
      this.rooms,
      businessId,
      () => new Room(businessId, this.ledger, this.counters),
    );
    const listener: Listener = { socket, caller, token, deviceId };
    room.listeners.add(listener);
    socket.once('close', () => {
      room.listeners.delete(listener);
      if (!room.listeners.size) this.rooms.delete(businessId);
    });
    await room.catchUp();
  }

  /** Makes up for any broadcast that was lost, and shows each device that its socket is alive. */
  private async checkEveryone(): Promise<void> {
    for (const room of this.rooms.values()) {
      for (const listener of room.listeners) {
        await this.sessions.requireMember(listener.token).then(
          () => listener.deviceId && send(listener, { type: 'heartbeat' }),
          error => listener.socket.close(closeCodeFor(error)),
        );
      }
      await room.catchUp();
      // SQLite answers without ever yielding, so a thousand sockets would otherwise hold up every request.
      await new Promise(setImmediate);
    }
  }
}
