import { z } from 'zod';
import {
  defineOperation,
  OWNER,
  type Context,
} from '../engine/defineOperation.ts';
import { refuse } from '../engine/Refusal.ts';
import * as field from '../records/fields.ts';
import { memberSchema, type Member } from '../records/team.ts';
import { MEMBER_COLOURS } from '../rules/newBusiness.ts';
import { addMessage } from './steps/messageSteps.ts';

async function requireOwnEmail(
  { records }: Context,
  member: Member,
): Promise<void> {
  const team = await records.all('members');
  const other = team.find(
    ({ id, email }) => email === member.email && id !== member.id,
  );
  if (other) {
    const advice = other.active ? '' : ' Reactivate them instead.';
    throw refuse(
      'email_taken',
      `${other.name} already has that email.${advice}`,
      'email',
    );
  }
}

async function dropUnsentInvitations(
  { records }: Context,
  memberId: string,
): Promise<void> {
  const messages = await records.find('messages', 'memberId', [memberId]);
  records.remove(
    'messages',
    messages.filter(
      ({ kind, status }) => kind === 'invitation' && status !== 'sent',
    ),
  );
}

async function sendInvitation(context: Context, member: Member): Promise<void> {
  await requireOwnEmail(context, member);
  await dropUnsentInvitations(context, member.id);
  context.records.update('members', member, {
    active: true,
    invitedAt: context.now,
  });
  addMessage(context, { kind: 'invitation', memberId: member.id });
}

async function requireInvited(
  { records }: Context,
  id: string,
): Promise<Member> {
  const member = await records.require('members', id);
  if (member.authUserId)
    throw refuse('already_joined', `${member.name} has already joined.`);
  return member;
}

export const inviteMember = defineOperation({
  type: 'member.invite',
  args: memberSchema
    .pick({ id: true, name: true, email: true, role: true })
    .extend({ phone: field.optionalPhone.default('') }),
  roles: OWNER,
  async apply(context, invited) {
    const { records, business } = context;
    const team = await records.all('members');
    const member = await records.insert('members', {
      ...invited,
      businessId: business.id,
      authUserId: null,
      active: true,
      colour: MEMBER_COLOURS[team.length % MEMBER_COLOURS.length] as string,
      invitedAt: null,
    });
    await sendInvitation(context, member);
  },
});

export const inviteAgain = defineOperation({
  type: 'member.inviteAgain',
  args: z.object({ id: field.id }),
  roles: OWNER,
  apply: async (context, { id }) =>
    sendInvitation(context, await requireInvited(context, id)),
});

/** Deactivating someone who has not joined withdraws their invitation. */
export const updateMember = defineOperation({
  type: 'member.update',
  args: memberSchema
    .pick({
      name: true,
      email: true,
      phone: true,
      role: true,
      active: true,
      colour: true,
    })
    .partial()
    .extend({ id: field.id }),
  roles: OWNER,
  async apply(context, { id, ...changed }) {
    const { records } = context;
    const before = await records.require('members', id);
    const member = records.update('members', before, changed);
    const team = await records.all('members');
    if (
      !team.some(one => one.role === 'owner' && one.active && one.authUserId)
    ) {
      throw refuse(
        'last_owner',
        'A business needs an owner. Make someone else an owner first.',
        'role',
      );
    }
    if (member.email !== before.email) {
      if (member.authUserId) {
        throw refuse(
          'already_joined',
          `${member.name} signs in with this email. Invite the new address instead.`,
          'email',
        );
      }
      await (member.active ? sendInvitation : requireOwnEmail)(context, member);
    }
    if (!member.active) await dropUnsentInvitations(context, id);
  },
});
