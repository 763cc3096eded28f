import { DAY_MS, type activationRequestInput, type Infer } from '@attendance/contract';
import type { MemberScope } from '../../core/access/memberScope';
import { ApiError } from '../../core/errors';
import { enqueueMail } from '../../core/mail/enqueueMail';
import { buildTrialStatus, TRIAL_COLUMNS } from './trialStatus';

export async function requestActivation(
  { db, now, school, member, settings }: MemberScope,
  { phone, message }: Infer<typeof activationRequestInput>,
): Promise<void> {
  const trial = await db
    .selectFrom('schools')
    .select(TRIAL_COLUMNS)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (trial.plan === 'active') {
    throw new ApiError('school_already_active', `School ${school.id} is already active`);
  }
  if (trial.activationRequestedAt && now.getTime() - trial.activationRequestedAt.getTime() < DAY_MS) {
    throw new ApiError('activation_already_requested', 'Activation was requested less than 24 hours ago');
  }

  await db.updateTable('schools').set({ activationRequestedAt: now }).execute();
  const admin = await db
    .selectFrom('users')
    .select(['displayName', 'email'])
    .where('id', '=', member.userId)
    .executeTakeFirstOrThrow();
  const lines = [
    `To activate: npm run schools -- activate ${school.id}`,
    `To extend: npm run schools -- extend ${school.id} 14`,
    '',
    `School: ${school.name}`,
    `Last day of the trial: ${buildTrialStatus(trial, now).lastDate}`,
    `Requested by: ${admin.displayName}, ${admin.email}`,
    `Phone: ${phone ?? 'not given'}`,
    `Message from the school: ${message ?? 'none'}`,
  ];
  await enqueueMail({ db, now }, [
    { to: settings.supportEmail, subject: `Activation request: ${school.name}`, text: lines.join('\n') },
  ]);
}
