import {
  createParamDecorator,
  SetMetadata,
  type CustomDecorator,
} from '@nestjs/common';
import type { Role } from '@vanbook/core/records/team';
import type { FastifyRequest } from 'fastify';

export interface MemberCaller {
  businessId: string;
  memberId: string;
  sessionId: string;
  role: Role;
}

/** Someone who is signed in, with or without a business. */
export interface PersonCaller {
  sessionId: string;
  authUserId: string;
  email: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller?: MemberCaller | PersonCaller;
  }
}

export const ACCESS = 'access';
/** A route that names none is for every active member. */
export type Access = 'public' | 'person' | readonly Role[];

export const Public = (): CustomDecorator => SetMetadata(ACCESS, 'public');

/** For anyone who is signed in, even before they have a business. `@Caller()` is then a `PersonCaller`. */
export const AnyPerson = (): CustomDecorator => SetMetadata(ACCESS, 'person');

export const Roles = (...roles: readonly Role[]): CustomDecorator =>
  SetMetadata(ACCESS, roles);

export const Caller = createParamDecorator(
  (_data, context) =>
    context.switchToHttp().getRequest<FastifyRequest>().caller,
);
