import type { Role } from '@vanbook/core/records/team';
import { Sessions } from '../../server/src/auth/Sessions.ts';
import { anEmail, BUSINESS, Client, ok } from './api.ts';
import type { TestServer } from './server.ts';

/** Signs someone in without the emailed code, for tests that need hundreds of sessions. */
export async function openSession(server: TestServer, email: string) {
  const { session, sessionToken, refreshToken } = await server.app
    .get(Sessions)
    .open(email, 'Test device');
  const { id: sessionId, businessId, memberId } = session;
  return Object.assign(new Client(server, email), {
    sessionId,
    businessId,
    memberId,
    sessionToken,
    refreshToken,
  });
}

/** A new business's owner, then a signed-in member in each of the roles. Those members' ids are the same every time. */
export async function openTeam(server: TestServer, roles: readonly Role[]) {
  const owner = await openSession(server, anEmail('owner'));
  Object.assign(owner, ok(await owner.post('/businesses', BUSINESS)));
  const team = [owner];
  for (const [index, role] of roles.entries()) {
    const person = await openSession(server, anEmail(role));
    const memberId = `00000000-0000-4000-8000-00000000000${index}`;
    await owner.must('member.invite', {
      id: memberId,
      name: `Sam ${role}`,
      email: person.email,
      role,
    });
    team.push(
      Object.assign(
        person,
        ok(
          await person.post('/auth/invitations/accept', {
            businessId: owner.businessId,
            memberId,
          }),
        ),
      ),
    );
  }
  return team;
}
