import 'reflect-metadata';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import { AppModule } from './AppModule.ts';
import { Clock } from './config/Clock.ts';
import { ConfigModule } from './config/ConfigModule.ts';
import type { Environment } from './config/environment.ts';
import { TerminalLogger } from './config/log.ts';
import { Settings } from './config/Settings.ts';
import { StartupError } from './config/StartupError.ts';
import { lockDataFolder } from './database/lockDataFolder.ts';
import { createAdapter } from './http/createAdapter.ts';
import { KeyRecords } from './status/KeyRecords.ts';

// The same path from server/src and from the bundle in dist/server.
const BUILT_WEB_APP = fileURLToPath(new URL('../../dist/web', import.meta.url));

interface ServerOptions {
  env: Environment;
  clock?: Clock;
  logger?: LoggerService;
  webDir?: string;
}

export interface RunningServer {
  url: string;
  app: NestFastifyApplication;
  /** Finishes the calls in progress, then closes sockets, timers and the database. */
  stop(): Promise<void>;
}

function explain(error: unknown, { host, port }: Settings): unknown {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (syscall !== 'listen') return error;
  const reason =
    code === 'EADDRINUSE'
      ? 'another program is using that port'
      : `the system refused (${code})`;
  return new StartupError(
    `Vanbook cannot listen on ${host}:${port}: ${reason}. Set HOST or PORT to something else.`,
  );
}

async function listen(
  settings: Settings,
  {
    clock = new Clock(),
    logger = new TerminalLogger(),
    webDir = BUILT_WEB_APP,
  }: ServerOptions,
): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [ConfigModule.of(settings, clock)] },
    await createAdapter(settings, clock, webDir),
    // Nest would log a failure to start, with its stack, before the caller could put it plainly.
    { abortOnError: false, logger: false },
  );
  app.useLogger(logger);
  app.useWebSocketAdapter(new WsAdapter(app));
  try {
    await app.get(KeyRecords).requireRightKey();
    await app.listen(settings.port, settings.host);
  } catch (error) {
    await app.close();
    throw error;
  }
  settings.port = (app.getHttpServer().address() as AddressInfo).port;
  return app;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const settings = new Settings(options.env);
  const unlock = lockDataFolder(settings);
  try {
    const app = await listen(settings, options);
    return {
      url: settings.localUrl,
      app,
      stop: () => app.close().finally(unlock),
    };
  } catch (error) {
    unlock();
    throw explain(error, settings);
  }
}
