import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Post,
  Req,
  Res,
} from '@nestjs/common';
import { validate } from '@vanbook/core/engine/validate';
import {
  codeRequestSchema,
  membershipSchema,
  refreshRequestSchema,
  verifyRequestSchema,
  type CodeSent,
  type Devices,
  type Membership,
  type SignedIn,
} from '@vanbook/core/protocol/auth';
import * as field from '@vanbook/core/records/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Settings } from '../config/Settings.ts';
import { BodyLimit } from '../http/bodyLimit.ts';
import { CallerNetwork, isLocalCaller } from '../http/origin.ts';
import { AnyPerson, Caller, Public, type PersonCaller } from './Caller.ts';
import { CodeSender } from './CodeSender.ts';
import { Invitations } from './Invitations.ts';
import { IDLE_MINUTES, Sessions, type Grant } from './Sessions.ts';
import { SignInCodes } from './SignInCodes.ts';

const COOKIE = 'vanbook_refresh';
const COOKIE_SCOPE = {
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
} as const;
const SMALL_BODY = 16 * 1024;

@Controller('auth')
export class AuthController {
  constructor(
    private readonly sender: CodeSender,
    private readonly codes: SignInCodes,
    private readonly sessions: Sessions,
    private readonly invitations: Invitations,
    private readonly settings: Settings,
  ) {}

  @Public()
  @BodyLimit(SMALL_BODY)
  @Post('email/request')
  requestCode(
    @Body() body: unknown,
    @CallerNetwork() network: string,
    @Req() request: FastifyRequest,
  ): Promise<CodeSent> {
    const { email } = validate(codeRequestSchema, body);
    return this.sender.send(
      email,
      network,
      isLocalCaller(request, this.settings),
    );
  }

  @Public()
  @BodyLimit(SMALL_BODY)
  @Post('email/verify')
  async verify(
    @Body() body: unknown,
    @CallerNetwork() network: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<SignedIn> {
    const { email, code, deviceName, cookie } = validate(
      verifyRequestSchema,
      body,
    );
    await this.codes.redeem(email, code, network);
    const grant = await this.sessions.open(
      email,
      deviceName || 'Unnamed device',
    );
    return this.answer(grant, cookie ? reply : undefined);
  }

  @Public()
  @BodyLimit(SMALL_BODY)
  @Post('refresh')
  async refresh(
    @Body() body: unknown,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<SignedIn> {
    const { refreshToken } = validate(refreshRequestSchema, body ?? {});
    const grant = await this.sessions.refresh(
      refreshToken ?? reply.request.cookies[COOKIE] ?? '',
    );
    return this.answer(grant, refreshToken ? undefined : reply);
  }

  @AnyPerson()
  @Post('invitations/accept')
  accept(
    @Caller() { authUserId, email }: PersonCaller,
    @Body() body: unknown,
  ): Promise<Membership> {
    return this.invitations.accept(
      { id: authUserId, email },
      validate(membershipSchema, body),
    );
  }

  @AnyPerson()
  @Post('sign-out')
  async signOut(
    @Caller() caller: PersonCaller,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<object> {
    await this.sessions.signOut(caller, caller.sessionId);
    reply.clearCookie(COOKIE, COOKIE_SCOPE);
    return {};
  }

  @AnyPerson()
  @Get('devices')
  devices(@Caller() caller: PersonCaller): Promise<Devices> {
    return this.sessions.devicesOf(caller);
  }

  @AnyPerson()
  @Delete('devices/:id')
  async signOutDevice(
    @Caller() caller: PersonCaller,
    @Param('id') id: string,
  ): Promise<object> {
    await this.sessions.signOut(caller, validate(field.id, id));
    return {};
  }

  /** Takes up the invitation of someone who has no business and exactly one. */
  private async answer(
    { person, session, sessionToken, refreshToken }: Grant,
    browser?: FastifyReply,
  ): Promise<SignedIn> {
    const invitations = session.memberId
      ? []
      : await this.invitations.openTo(person.email);
    const only = invitations.length === 1 ? invitations[0] : undefined;
    const { businessId, memberId } = only
      ? await this.invitations.accept(person, only)
      : session;
    browser?.setCookie(COOKIE, refreshToken, {
      ...COOKIE_SCOPE,
      maxAge: IDLE_MINUTES * 60,
      secure: this.settings.publicUrl.startsWith('https:') || 'auto',
    });
    return {
      sessionToken,
      refreshToken: browser ? undefined : refreshToken,
      authUserId: person.id,
      businessId,
      memberId,
      invitations: only ? [] : invitations,
    };
  }
}
