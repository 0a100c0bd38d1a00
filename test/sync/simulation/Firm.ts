import { Refusal } from '@vanbook/core/engine/Refusal';
import {
  findOperation,
  type OperationType,
} from '@vanbook/core/operations/catalogue';
import { expect } from 'vitest';
import { Unreachable } from '../../../app/src/api/ServerClient.ts';
import { selectEntries } from '../../../app/src/repositories/outbox.ts';
import { selectUploads } from '../../../app/src/repositories/photoUploads.ts';
import { readState } from '../../../app/src/repositories/state.ts';
import { OperationRunner } from '../../../server/src/sync/OperationRunner.ts';
import type { Rows } from '../../support/api.ts';
import { furnish, SMALL_JPEG } from '../../support/furnish.ts';
import { inOrder, rowsOn } from '../../support/heldRows.ts';
import { checkBusiness, checkCrewView } from '../../support/invariants.ts';
import { openTeam } from '../../support/openSession.ts';
import { postPhoto } from '../../support/photos.ts';
import { restorePoint } from '../../support/restorePoint.ts';
import type { TestServer } from '../../support/server.ts';
import { NothingToPick, type Dice } from './Dice.ts';
import { GENERATORS } from './generators.ts';
import { Handset } from './Handset.ts';
import { verdictsIn, type Tally, type Verdict } from './Tally.ts';

/** A note or photo that someone has made, and expects to find again. */
interface Keepsake {
  id: string;
  jobId: string;
  /** Of the operation or upload that carries it. */
  carrierId: string;
  handset: Handset;
}

const MOST_ROUNDS = 100;

async function unsentOn({ device: { replica } }: Handset) {
  const { database, owner } = replica;
  return [
    ...(await selectEntries(database.query, owner, 'TRUE')),
    ...(await selectUploads(database.query, owner)),
  ];
}

/** One history's business: an owner, an office worker and two crew, each with a device. */
export class Firm {
  readonly server: TestServer;
  readonly handsets: Handset[] = [];
  /** Calls that their devices gave up on, and that have yet to reach the server. */
  readonly lateRequests: (() => Promise<unknown>)[] = [];
  private restoreBackup?: () => Promise<void>;
  private readonly tally: Tally;
  private businessId = '';
  private keepsakes: Keepsake[] = [];
  private readonly verdicts = new Map<string, number>();
  private readonly everSaved = new Set<string>();
  private readonly changedVerdicts: Verdict[] = [];

  constructor(server: TestServer, tally: Tally) {
    this.server = server;
    this.tally = tally;
  }

  async open() {
    const team = await openTeam(this.server, ['office', 'crew', 'crew']);
    const [owner] = team;
    this.businessId = owner.businessId;
    const { confirmed, started } = await furnish(owner, team[2].memberId);
    await owner.ops(
      [confirmed, started].map(job => ({
        type: 'job.assign',
        args: { jobId: job.id, memberId: team[3].memberId },
      })),
    );
    const photo = await postPhoto(owner, started.id, SMALL_JPEG);
    expect(photo.status).toBe(200);
    for (const person of team) {
      const handset = new Handset(this.server, person);
      handset.network.onAnswer = (request, response) =>
        verdictsIn(request, response).forEach(verdict => this.note(verdict));
      await handset.restart();
      this.handsets.push(handset);
      await handset.sync();
    }
  }

  /** Someone whose device lets them makes the edit. The server makes those that only it can. */
  async edit(type: OperationType, dice: Dice) {
    const { roles, internal } = findOperation(type)!;
    const people = [];
    for (const handset of this.handsets) {
      const me = (await handset.shown()).members.find(
        ({ id }) => id === handset.memberId,
      );
      people.push({ handset, role: me?.role });
    }
    const { handset, role } = dice.pick(people, one =>
      roles.includes(one.role!),
    );
    if (!(await handset.staySignedIn())) return;
    const { device } = handset;
    const now = this.server.clock.now();
    const view = {
      ...(await handset.shown()),
      now,
      isCrew: role === 'crew',
      founderId: this.handsets[0].memberId,
    };
    if (!view.businesses.length) return;
    try {
      const args: any = GENERATORS[type](dice, view);
      if (type === 'photo.add') {
        await device.queuePhoto({ ...args, noteId: null, createdAt: now });
        this.keepsakes.push({ ...args, carrierId: args.id, handset });
      } else if (internal) {
        await this.asServer(type, args);
        this.tally.operation(type, true);
      } else {
        const { edits } = await device.replica.edit(now, run =>
          run(type, args),
        );
        device.courier.sendSoon();
        if (type === 'note.add')
          this.keepsakes.push({ ...args, carrierId: edits[0].id, handset });
        if (type === 'photo.delete')
          this.keepsakes = this.keepsakes.filter(({ id }) => id !== args.id);
      }
    } catch (error) {
      if (error instanceof NothingToPick) return;
      // A 400 would mean that the generator is wrong.
      if (!(error instanceof Refusal) || error.status === 400) throw error;
    }
  }

  async backUp() {
    this.restoreBackup = await restorePoint(this.server);
  }

  /** A restore takes back the server's word. Only what a device still holds as unsent is owed afterwards. */
  async restore() {
    if (!this.restoreBackup) return;
    for (const { device } of this.handsets) await device.courier.stop();
    const unsent = (await Promise.all(this.handsets.map(unsentOn))).flat();
    this.keepsakes = this.keepsakes.filter(({ carrierId }) =>
      unsent.some(({ id }) => id === carrierId),
    );
    await this.restoreBackup();
    this.restoreBackup = undefined;
    this.verdicts.clear();
    this.tally.step('restore');
  }

  /** Ends the faults, lets everyone catch up, and checks all that must then be true. */
  async checkAtRest() {
    for (const handset of this.handsets) {
      await handset.device.courier.stop();
      handset.network.mend();
    }
    const views = await this.settle();
    const [whole] = views;
    checkBusiness(whole);
    for (const [index, handset] of this.handsets.entries()) {
      const { memberId, failures, device } = handset;
      expect(
        await rowsOn(device),
        `device ${index} against a fresh sign-in`,
      ).toEqual(inOrder(views[index]));
      if (whole.members.find(({ id }) => id === memberId)!.role === 'crew')
        checkCrewView(views[index], whole, memberId);
      expect(
        failures.filter(
          failure =>
            !(failure instanceof Unreachable) &&
            (failure as Refusal).status !== 401,
        ),
      ).toEqual([]);
    }
    expect(
      this.changedVerdicts,
      'replays that were answered differently',
    ).toEqual([]);
    await this.checkKeepsakes(whole);
  }

  async close() {
    for (const handset of this.handsets) await handset.close();
  }

  /** Gives what a fresh sign-in shows each person, once nothing waits and all are at one revision. */
  private async settle() {
    for (let round = 0; round < MOST_ROUNDS; round++) {
      const versions = new Set<string | undefined>();
      for (const handset of this.handsets) {
        if (!(await handset.staySignedIn()))
          await this.asServer('member.update', {
            id: handset.memberId,
            active: true,
          });
        const done =
          (await handset.staySignedIn()) &&
          (await handset.sync()) &&
          (await unsentOn(handset)).every(one => one.refusal);
        versions.add(
          done
            ? (await readState(handset.device.replica.database.query, 'cursor'))
                ?.version
            : undefined,
        );
      }
      if (versions.size > 1 || versions.has(undefined)) continue;
      const views = [];
      for (const handset of this.handsets)
        views.push(await handset.freshView());
      // The message queue writes in its own time.
      if (views.every(({ version }) => versions.has(version))) return views;
    }
    throw new Error(
      `The devices never came to rest. ${this.handsets.map(one => one.failures.at(-1)?.stack ?? '').join('\n')}`,
    );
  }

  private async checkKeepsakes({ notes, photos, jobs }: Rows) {
    for (const { id, jobId, carrierId, handset } of this.keepsakes) {
      const saved = [...notes, ...photos].some(row => row.id === id);
      const notSaved = (await unsentOn(handset)).some(
        one => one.id === carrierId,
      );
      const wentWithItsJob =
        this.everSaved.has(carrierId) && !jobs.some(job => job.id === jobId);
      expect(
        saved || notSaved || wentWithItsJob,
        `note or photo ${id} is saved, or in Not saved`,
      ).toBe(true);
    }
  }

  private note(verdict: Verdict) {
    const { id, type, status } = verdict;
    const first = this.verdicts.get(id);
    if (status === 200) this.everSaved.add(id);
    if (!first) this.tally.operation(type, status === 200);
    // A photo is judged afresh each time, so that a refused one can be sent again.
    else if (first !== status && type !== 'photo.add')
      this.changedVerdicts.push(verdict);
    this.verdicts.set(id, status);
  }

  private asServer(type: OperationType, args: any) {
    return this.server.app
      .get(OperationRunner)
      .run(this.businessId, { name: 'Vanbook' }, { type, args });
  }
}
