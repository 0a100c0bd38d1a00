import { Records1799000000000 } from './1799000000000-Records.ts';
import { SignIn1799000000100 } from './1799000000100-SignIn.ts';
import { CalendarFeeds1799000000300 } from './1799000000300-CalendarFeeds.ts';

export const MIGRATIONS = [
  Records1799000000000,
  SignIn1799000000100,
  CalendarFeeds1799000000300,
];
