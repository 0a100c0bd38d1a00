import { Injectable } from '@nestjs/common';
import { followThrough } from '@vanbook/core/consequences/followThrough';
import { deriveId } from '@vanbook/core/engine/deriveId';
import type { Records } from '@vanbook/core/engine/Records';
import { notFound, Refusal } from '@vanbook/core/engine/Refusal';
import {
  answerOf,
  runOperation,
  type Outcome,
} from '@vanbook/core/engine/runOperation';
import type { Photo } from '@vanbook/core/records/jobs';
import { visibleRows } from '@vanbook/core/rules/access';
import type { MemberCaller } from '../auth/Caller.ts';
import { Clock } from '../config/Clock.ts';
import { log } from '../config/log.ts';
import { VerdictEntity } from '../database/entities/sync.ts';
import { Ledger } from '../sync/Ledger.ts';
import { PhotoFiles } from './PhotoFiles.ts';
import { preparePhoto } from './preparePhoto.ts';
import type { Upload } from './readUpload.ts';

type Stored = Pick<Photo, 'storagePath' | 'width' | 'height'>;

const NOT_YET_STORED: Stored = { storagePath: '', width: 1, height: 1 };

@Injectable()
export class Photos {
  constructor(
    private readonly ledger: Ledger,
    private readonly files: PhotoFiles,
    private readonly clock: Clock,
  ) {}

  /** The file is on the disk before its row is saved. A repeat changes nothing, even if the photo has since been deleted. */
  async add(
    { businessId, memberId }: MemberCaller,
    { file, at, ...photo }: Upload,
  ): Promise<void> {
    const verdict = {
      businessId,
      memberId,
      id: deriveId('photo', photo.jobId, photo.id),
    };
    const addRow = async (
      records: Records,
      stored: Stored,
    ): Promise<Outcome> => {
      const outcome = await runOperation(
        records,
        {
          id: verdict.id,
          type: 'photo.add',
          args: { ...photo, ...stored },
          at,
        },
        {
          by: { memberId },
          now: this.clock.now(),
          internal: true,
          followThrough,
        },
      );
      answerOf(outcome);
      return outcome;
    };

    // A rehearsal, which saves nothing, so that no image work is done for a photo that would be refused.
    const isNew = await this.ledger.read(
      businessId,
      async (records, { manager }) =>
        !(await manager.existsBy(VerdictEntity, verdict)) &&
        addRow(records, NOT_YET_STORED),
    );
    if (!isNew) return;

    const { jpeg, ...size } = await preparePhoto(file);
    const storagePath = await this.files.add(businessId, jpeg);
    try {
      const added = await this.ledger.write(
        businessId,
        async (records, { manager }) => {
          if (await manager.existsBy(VerdictEntity, verdict)) return false;
          const outcome = await addRow(records, { ...size, storagePath });
          await manager.insert(VerdictEntity, {
            ...verdict,
            outcome: JSON.stringify(outcome),
          });
          return true;
        },
      );
      if (!added) await this.files.remove(storagePath);
    } catch (error) {
      // After any other error the row may have been saved all the same, so the file is left to the sweep.
      if (error instanceof Refusal) await this.files.remove(storagePath);
      throw error;
    }
  }

  async jpegOf(
    { businessId, memberId, role }: MemberCaller,
    id: string,
  ): Promise<Buffer> {
    const [photo] = await this.ledger.read(businessId, async records =>
      visibleRows(
        records,
        { id: memberId, role },
        'photos',
        await records.find('photos', 'id', [id]),
      ),
    );
    if (!photo) throw notFound('photos');
    const jpeg = await this.files.read(photo.storagePath);
    if (jpeg) return jpeg;
    log.warn(`The photo file ${photo.storagePath} is missing or damaged.`);
    throw new Refusal(404, {
      code: 'photo_lost',
      message:
        'This photo’s file is missing or damaged. Ask whoever runs the server to copy it back from the backups.',
    });
  }
}
