import { addDays, buildConsentText, HOUR_MS } from '@attendance/contract';
import { enrolChildren } from '../../server/src/features/enrolment';
import { DEMO_GROUPS, type DemoGroupKey } from './demoGroups';
import { generateFamily } from './demoNames';
import type { DemoSchool } from './demoSchool';

// Past the indexes of the enrolled families.
const FIRST_FAMILY_INDEX = 80;
const HOURS_BETWEEN_REQUESTS = 23;

const VISITOR_REQUESTS: { groupKey: DemoGroupKey; status: 'pending' | 'waitlist' }[] = [
  { groupKey: 'modern', status: 'waitlist' },
  { groupKey: 'modern', status: 'waitlist' },
  { groupKey: 'modern', status: 'waitlist' },
  { groupKey: 'acrobatics', status: 'pending' },
  { groupKey: 'rhythmics', status: 'pending' },
];

interface VisitorRequest extends ReturnType<typeof generateFamily> {
  groupKey: DemoGroupKey;
  status: 'pending' | 'waitlist';
  birthDate: string | null;
  ageInHours: number;
}

async function addVisitorRequest({ school, groupIds }: DemoSchool, request: VisitorRequest): Promise<void> {
  const { groupKey, guardian, ageInHours, ...values } = request;
  const createdAt = new Date(school.now.getTime() - ageInHours * HOUR_MS);
  await school.insertRow('enrolmentRequests', {
    ...values,
    groupId: groupIds[groupKey],
    guardianName: guardian.name,
    email: guardian.email,
    phone: guardian.phone,
    consentText: buildConsentText(school.record.name, 'pl'),
    consentedAt: createdAt,
    createdAt,
  });
}

/** Lena's mother, who has no record, applies through the public form. */
async function seedLikelyDuplicate(demo: DemoSchool): Promise<void> {
  const child = await demo.school.runInScope(({ db }) =>
    db
      .selectFrom('children')
      .select(['name as childName', 'birthDate'])
      .where('id', '=', demo.childIds.lena)
      .executeTakeFirstOrThrow(),
  );
  await addVisitorRequest(demo, {
    ...child,
    guardian: { name: 'Beata Kowalska', email: 'beata.kowalska@example.com', phone: '603456789' },
    groupKey: 'hipHop',
    status: 'pending',
    ageInHours: 2,
  });
}

async function seedSiblingDiscount({ school, groupIds }: DemoSchool): Promise<void> {
  const { name, email } = generateFamily(0).guardian;
  const guardian = await school.runInScope(({ db }) =>
    db.selectFrom('guardians').select('id').where('email', '=', email).executeTakeFirstOrThrow(),
  );
  const sibling = await school.addChild(guardian.id, {
    name: name.replace(/^\S+/, 'Helena'),
    birthDate: addDays(school.today, -365 * DEMO_GROUPS.rhythmics.childAge - 50),
  });
  await school.runInScope((scope) =>
    enrolChildren(scope, [
      { childId: sibling.id, groupId: groupIds.rhythmics, discountPercent: 10, firstCharge: {} },
    ]),
  );
}

export async function seedEnrolment(demo: DemoSchool): Promise<void> {
  await seedSiblingDiscount(demo);
  for (const [index, request] of VISITOR_REQUESTS.entries()) {
    await addVisitorRequest(demo, {
      ...request,
      ...generateFamily(FIRST_FAMILY_INDEX + index),
      birthDate: addDays(demo.school.today, -365 * DEMO_GROUPS[request.groupKey].childAge - 41 * (index + 1)),
      ageInHours: (VISITOR_REQUESTS.length - index) * HOURS_BETWEEN_REQUESTS,
    });
  }
  await seedLikelyDuplicate(demo);
}
