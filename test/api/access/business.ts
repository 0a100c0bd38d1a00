import { Database } from '../../../server/src/database/Database.ts';
import { CustomerLinks } from '../../../server/src/documents/CustomerLinks.ts';
import { MessageQueue } from '../../../server/src/messaging/MessageQueue.ts';
import { Client } from '../../support/api.ts';
import { furnish, SMALL_JPEG } from '../../support/furnish.ts';
import { openTeam } from '../../support/openSession.ts';
import { postPhoto } from '../../support/photos.ts';
import { startAndListRoutes } from '../../support/routes.ts';
import type { TestServer } from '../../support/server.ts';

/** With its message queue stopped, nothing writes but the call under test. */
export async function startQuietServer() {
  const started = await startAndListRoutes();
  await started.server.app.get(MessageQueue).onModuleDestroy();
  return started;
}

/** A business with one caller for each column of the access table, in that order. */
export async function openBusiness(server: TestServer) {
  const team = await openTeam(server, ['office', 'crew', 'crew', 'owner']);
  const [owner, , crew, , deactivated] = team;
  await owner.must('business.update', {
    crewCanQuote: true,
    paymentInstructions: 'Private account',
  });
  await owner.must('member.update', {
    id: deactivated.memberId,
    active: false,
  });
  return {
    ...businessOf(server, owner, crew),
    callers: [...team, ...(await openTeam(server, [])), new Client(server, '')],
  };
}

export function businessOf(server: TestServer, owner: Client, crew: Client) {
  const stored = async (column, table) =>
    (
      await server.app
        .get(Database)
        .query<any>(
          `SELECT "${column}" FROM "${table}" WHERE "businessId" = ?`,
          [owner.businessId],
        )
    )[0][column];
  let sets = 0;
  let last:
    | { revision: number; records: Awaited<ReturnType<typeof addRecords>> }
    | undefined;

  async function addRecords() {
    const made = await furnish(owner, crew.memberId, sets++);
    let photo;
    return {
      ...made,
      server,
      owner,
      intakeKey: () => stored('intakeKey', 'businesses'),
      photo: async () =>
        (await (photo ??= postPhoto(crew, made.confirmed.id, SMALL_JPEG))).id,
      link: {
        kind: 'quote',
        secret: server.app
          .get(CustomerLinks)
          .urlOf(owner.businessId, 'quote', made.quoted.quote)
          .split('/')
          .at(-1),
      },
    };
  }

  /** Rises with every write to the business's records. */
  const revision = (): Promise<number> => stored('rev', 'counters');

  /** Records that no earlier call has changed. */
  async function freshRecords() {
    if (last?.revision !== (await revision()))
      last = { records: await addRecords(), revision: await revision() };
    return last.records;
  }

  return { owner, revision, freshRecords };
}

export type Business = Awaited<ReturnType<typeof openBusiness>>;
export type FreshRecords = Awaited<ReturnType<Business['freshRecords']>>;
