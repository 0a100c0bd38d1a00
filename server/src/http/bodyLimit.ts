import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyRequest, RouteOptions } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimit?: number;
  }
}

/** Holds the longest enquiry, in any script, as a form encodes it. */
export const DEFAULT_BODY_LIMIT = 256 * 1024;

/** Gives a route its own limit, in bytes. Only members may go past the default. */
export const BodyLimit = (bodyLimit: number): MethodDecorator =>
  RouteConfig({ bodyLimit });

/** Nest passes on a route's `config`, but has no way to set Fastify's own option. */
export function applyBodyLimit(route: RouteOptions): void {
  route.bodyLimit = route.config?.bodyLimit;
}

/** A body that does not state its length may have any. */
export const mayBeLarge = ({
  headers,
  routeOptions,
}: FastifyRequest): boolean =>
  Math.min(
    Number(headers['content-length'] ?? Infinity),
    routeOptions.config.bodyLimit ?? 0,
  ) > DEFAULT_BODY_LIMIT;
