import { sql } from 'kysely';
import type { MailSink } from '../../dev/stand-ins/mailSink';
import type { Database } from '../../server/src/core/db/database';
import type { AcknowledgedWrites, Workload } from './Workload';

/** Each query returns the keys that must equal the acknowledged writes of its kind. */
const WRITE_QUERIES: [name: string, kind: keyof AcknowledgedWrites, query: string][] = [
  ['Attendance batch', 'batches', 'select batch_id as key from attendance_batches'],
  ['Latest mark', 'marks', `select concat_ws(' ', class_id, child_id, status) as key from attendance`],
  ['Child', 'children', `select id as key from children where name ~ '[0-9a-f-]{36}$'`],
  ['Request', 'requests', 'select child_id as key from enrolment_requests'],
  [
    'Enrolment',
    'enrolments',
    'select child_id as key from enrolments join enrolment_requests using (child_id)',
  ],
  ['First charge', 'enrolments', `select child_id as key from charges where kind = 'monthly'`],
  [
    'Audit event',
    'enrolments',
    `select child_id as key from audit_events where action = 'enrolment_created'`,
  ],
  ['Single charge', 'charges', `select description as key from charges where kind = 'single'`],
  [
    'Cash payment',
    'cashPayments',
    `select concat_ws(' ', note, amount) as key from payments where method = 'cash'`,
  ],
  [
    'Online payment',
    'onlinePayments',
    `select concat_ws(' ', id, amount, status) as key from payments where method = 'online'`,
  ],
];

/** Each query returns the keys of the rows that violate an invariant. */
const VIOLATION_QUERIES: Record<string, string> = {
  'Group is over capacity': `
    select id as key from groups where capacity < (select count(*) from enrolments where group_id = groups.id)`,
  'The summary differs from the attendance of class': `
    select distinct class_id as key
    from counted_attendance(now()) records
    full join (
      select class_id, child_id, child_id = any(attended_child_ids) as is_attended
      from counted_class_attendance(now()), unnest(attended_child_ids || missed_child_ids) child_id
    ) summaries using (class_id, child_id)
    where records.is_attended is distinct from summaries.is_attended`,
  'paid_amount differs from the allocations of charge': `
    select id as key from charges
    where paid_amount <> (select coalesce(sum(amount), 0) from allocations where charge_id = charges.id)`,
  'allocated_amount differs from the allocations of payment': `
    select id as key from payments
    where allocated_amount <> (select coalesce(sum(amount), 0) from allocations where payment_id = payments.id)`,
  'Receipts differ from paid charges plus credit, in grosze': `
    select key from (
      select (select coalesce(sum(amount - credit_amount), 0) from payments where status = 'succeeded')
        - (select coalesce(sum(paid_amount), 0) from charges) as key
    ) difference where key <> 0`,
  'Guardian has both credit and an open charge': `
    select distinct guardian_id as key from guardian_credits
    join child_guardians using (guardian_id) join charges using (child_id) where status = 'open'`,
  'Job is unfinished': `
    select format('%s, attempts %s, locked_by %s', task_identifier, attempts, locked_by) as key
    from graphile_worker.jobs where attempts < max_attempts`,
};

async function selectKeys(db: Database, query: string) {
  const { rows } = await sql.raw<{ key: string }>(query).execute(db);
  return rows.map(({ key }) => key);
}

export function countOccurrences(values: string[]) {
  const counts = new Map<string, number>();
  for (const value of values) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

function compareKeys(name: string, acknowledgedKeys: string[], storedKeys: string[]) {
  const acknowledgedCounts = countOccurrences(acknowledgedKeys);
  const storedCounts = countOccurrences(storedKeys);
  return [...new Set([...acknowledgedKeys, ...storedKeys])]
    .filter((key) => acknowledgedCounts.get(key) !== storedCounts.get(key))
    .map(
      (key) =>
        `${name} ${key}: acknowledged ${acknowledgedCounts.get(key) ?? 0}, stored ${storedCounts.get(key) ?? 0}`,
    );
}

export async function findViolations(db: Database, { writes, expectedMail }: Workload, mail: MailSink) {
  const violations: string[] = [];
  for (const [name, kind, query] of WRITE_QUERIES) {
    violations.push(...compareKeys(name, writes[kind], await selectKeys(db, query)));
    if (writes[kind].length === 0) {
      violations.push(`${name}: no write was acknowledged`);
    }
  }
  for (const [description, query] of Object.entries(VIOLATION_QUERIES)) {
    violations.push(...(await selectKeys(db, query)).map((key) => `${description}: ${key}`));
  }
  for (const { email, childName } of expectedMail) {
    if (!mail.messages.some(({ to, text }) => to === email && text.includes(childName))) {
      violations.push(`No mail about the approval of ${childName} reached ${email}`);
    }
  }
  return violations;
}
