import { Records1799000000000 } from './1799000000000-Records.ts';
import { SignIn1799000000100 } from './1799000000100-SignIn.ts';
import { Backups1799000000200 } from './1799000000200-Backups.ts';
import { CalendarFeeds1799000000400 } from './1799000000400-CalendarFeeds.ts';
import { Mailboxes1799000000300 } from './1799000000300-Mailboxes.ts';

export const MIGRATIONS = [
  Records1799000000000,
  SignIn1799000000100,
  Backups1799000000200,
  Mailboxes1799000000300,
  CalendarFeeds1799000000400,
];
