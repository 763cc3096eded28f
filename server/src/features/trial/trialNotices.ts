import { runInSchool, type SchoolScope } from '../../core/access/schoolScope';
import { defineSweep } from '../../core/jobs/job';
import { enqueueMail } from '../../core/mail/enqueueMail';
import { buildTrialMail } from './trialMail';
import { buildTrialStatus, calculateTrialDaysLeft, TRIAL_COLUMNS } from './trialStatus';

/** The days left at which admins are mailed, in ascending order. 0 is the end of the trial. */
const NOTICE_THRESHOLDS = [0, 1, 3, 7];
const NOTICE_COLUMNS = ['id', 'trialWarningDays', ...TRIAL_COLUMNS] as const;

/** After downtime, only the most urgent of the missed thresholds is due. */
function findDueThreshold(daysLeft: number | null, mailedThreshold: number | null): number | undefined {
  const threshold = NOTICE_THRESHOLDS.find((candidate) => daysLeft !== null && daysLeft <= candidate);
  return threshold === mailedThreshold ? undefined : threshold;
}

async function sendDueNotice({ db, now, school, settings }: SchoolScope): Promise<void> {
  const row = await db
    .selectFrom('schools')
    .select(NOTICE_COLUMNS)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const status = buildTrialStatus(row, now);
  const threshold = findDueThreshold(status.daysLeft, row.trialWarningDays);
  if (threshold === undefined) {
    return;
  }
  await db.updateTable('schools').set({ plan: status.plan, trialWarningDays: threshold }).execute();
  const admins = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['email', 'language'])
    .where('role', '=', 'admin')
    .where('endedAt', 'is', null)
    .execute();
  const mail = buildTrialMail(school.name, status, settings.appUrl);
  await enqueueMail(
    { db, now },
    admins.map(({ email, language }) => ({ to: email, ...mail[language] })),
  );
}

export const sendTrialNoticesSweep = defineSweep('sendTrialNotices', async (services) => {
  const { unscopedDb, clock } = services;
  const schools = await unscopedDb
    .selectFrom('schools')
    .select(NOTICE_COLUMNS)
    .where('plan', '=', 'trial')
    .execute();
  for (const school of schools) {
    const daysLeft = calculateTrialDaysLeft(school, clock.now());
    if (findDueThreshold(daysLeft, school.trialWarningDays) !== undefined) {
      await runInSchool(services, school.id, sendDueNotice);
    }
  }
});
