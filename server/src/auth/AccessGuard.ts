import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { forbidden } from '@vanbook/core/engine/Refusal';
import type { FastifyRequest } from 'fastify';
import { CallCounter } from './CallCounter.ts';
import { ACCESS, type Access } from './Caller.ts';
import { Sessions } from './Sessions.ts';
import { tokenOf } from './tokens.ts';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
    private readonly calls: CallCounter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride<Access | undefined>(
      ACCESS,
      [context.getHandler(), context.getClass()],
    );
    if (access === 'public') return true;
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token = tokenOf(request);
    if (access === 'person') {
      request.caller = await this.sessions.requirePerson(token);
    } else {
      request.caller = await this.sessions.requireMember(token);
      if (access && !access.includes(request.caller.role)) throw forbidden();
    }
    this.calls.count(request.caller.sessionId);
    return true;
  }
}
