import { EntitySchema } from 'typeorm';

/** How far the enquiries mailbox has been read. */
export interface MailboxPosition {
  /** Its user, host and folder. */
  id: string;
  uidValidity: string;
  lastUid: number;
  /** When the newest mail that has been read, or left alone, reached the mailbox. */
  lastArrivedAt: string;
}

export const MailboxPositionEntity = new EntitySchema<MailboxPosition>({
  name: 'mailboxPositions',
  tableName: 'mailboxPositions',
  columns: {
    id: { type: 'text', primary: true },
    uidValidity: { type: 'text' },
    lastUid: { type: 'bigint' },
    lastArrivedAt: { type: 'text' },
  },
});
