import * as field from '@vanbook/core/records/fields';
import { CODE_MINUTES, SignInCodes } from '../auth/SignInCodes.ts';
import { StartupError } from '../config/StartupError.ts';
import { RateLimits } from '../http/RateLimits.ts';
import type { Command } from './Command.ts';
import { withDatabase } from './withDatabase.ts';

export const signInCode: Command = {
  name: 'signin-code',
  operands: ['EMAIL'],
  summary: 'Print a sign-in code, for when mail is down',
  async run([typed]) {
    const { data: email, error } = field.email.safeParse(typed);
    if (error) throw new StartupError(error.issues[0]?.message);
    const code = await withDatabase(({ database, clock, settings }) => {
      const limits = new RateLimits(database, clock, settings);
      return new SignInCodes(
        database,
        limits,
        clock,
        settings,
      ).issueForOperator(email);
    });
    console.log(
      `${code} is the sign-in code for ${email}. It works once, for ${CODE_MINUTES} minutes.`,
    );
  },
};
