import { DAY_MS } from '@attendance/contract';
import { addJoinCode } from '../fixtures/joinCodeFixture';
import type { DemoSchool } from './demoSchool';

export async function seedJoinCodes({ school, groupIds }: DemoSchool): Promise<void> {
  const tenDaysAgo = new Date(school.now.getTime() - 10 * DAY_MS);
  await addJoinCode(school, { createdAt: tenDaysAgo, useCount: 2 });
  await addJoinCode(school, { createdAt: tenDaysAgo, role: 'teacher', useCount: 1 });
  await addJoinCode(school, { groupId: groupIds.acrobatics, maxUses: 10 });
}
