import { emailSchema, type PlanStatus, planStatusSchema } from '@sidehill/core/account';
import { withDatabase } from '@sidehill/db/withDatabase';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { setPlan } from '../account/users';

const expirySchema = z.union([z.iso.date(), z.iso.datetime({ offset: true })]);

export function createSetPlanCommand(): Command {
  return new Command('set-plan')
    .description("set an account's plan")
    .argument('<email>', "the account's address", parseEmail)
    .addArgument(new Argument('<plan>').choices(planStatusSchema.shape.plan.options))
    .option(
      '--expires-at <date>',
      'when Pro ends: a date (00:00 UTC) or an ISO 8601 time',
      parseExpiry,
    )
    .action(async (email: string, plan: PlanStatus['plan'], options: { expiresAt?: string }) => {
      const proExpiresAt = options.expiresAt ?? null;
      if (plan === 'pro' && !proExpiresAt) throw new Error('the pro plan requires --expires-at');
      if (plan === 'free' && proExpiresAt) throw new Error('the free plan takes no --expires-at');
      await withDatabase((database) => setPlan(database, email, { plan, proExpiresAt }));
      console.log(`${email} has the ${plan} plan${proExpiresAt ? ` until ${proExpiresAt}` : ''}.`);
    });
}

function parseEmail(text: string): string {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected an e-mail address.');
  return result.data;
}

function parseExpiry(text: string): string {
  if (!expirySchema.safeParse(text).success) {
    throw new InvalidArgumentError('Expected YYYY-MM-DD, or an ISO 8601 time with an offset.');
  }
  return new Date(text).toISOString();
}
