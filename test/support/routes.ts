import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startTestServer, type TestServerOptions } from './server.ts';

/** Starts a server, and gives each route that it registers as "METHOD /path". */
export async function startAndListRoutes(options?: TestServerOptions) {
  const routes: string[] = [];
  const watch = ({ fastify }: any) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify gives each GET a HEAD, with the same handler.
      if (method !== 'HEAD') routes.push(`${method} ${url}`);
    });
  subscribe('fastify.initialization', watch);
  const server = await startTestServer(options).finally(() =>
    unsubscribe('fastify.initialization', watch),
  );
  return { server, routes: routes.sort() };
}
