import { RouteConfig } from '@nestjs/platform-fastify';
import type { RouteOptions } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimit?: number;
  }
}

/** Holds a full batch of the longest notes. */
export const DEFAULT_BODY_LIMIT = 16 * 1024 * 1024;

/** Gives a route its own limit, in bytes. */
export const BodyLimit = (bodyLimit: number): MethodDecorator =>
  RouteConfig({ bodyLimit });

/** Nest passes on a route's `config`, but has no way to set Fastify's own option. */
export function applyBodyLimit(route: RouteOptions): void {
  route.bodyLimit = route.config?.bodyLimit;
}
