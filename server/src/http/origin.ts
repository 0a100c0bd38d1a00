import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { isLoopback } from '../config/loopback.ts';
import type { Settings } from '../config/Settings.ts';

const FORWARDING =
  /^(forwarded|via|x-forwarded-.*|.*-(real|client|connecting)-ip)$/;

/** Someone trying Vanbook on their own computer, as opposed to a proxy, or another site's page in their browser. */
export function isLocalCaller(
  { headers, socket, hostname, port }: FastifyRequest,
  settings: Settings,
): boolean {
  const isOurs = (origin: string): boolean =>
    URL.canParse(origin) &&
    isLoopback(new URL(origin).hostname) &&
    Number(new URL(origin).port) === (port ?? 0);
  return (
    !settings.givenPublicUrl &&
    isLoopback(socket.remoteAddress ?? '') &&
    isLoopback(hostname) &&
    !Object.keys(headers).some(name => FORWARDING.test(name)) &&
    (headers.origin === undefined || isOurs(headers.origin))
  );
}

function networkOf(request: FastifyRequest): string {
  // Some proxies add the caller's port.
  const ip = String(request.ip).replace(/^([\d.]+):\d+$/, '$1');
  if (!ipaddr.isValid(ip)) return request.socket.remoteAddress ?? '';
  const address = ipaddr.process(ip);
  // One IPv6 subscriber has a whole /64 to choose addresses from.
  return address.toByteArray().slice(0, 8).join('.');
}

/** Where a request comes from, past any trusted proxies, as a subject for rate limits. */
export const CallerNetwork = createParamDecorator((_data, context) =>
  networkOf(context.switchToHttp().getRequest()),
);
