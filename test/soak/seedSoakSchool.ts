import { addDays } from '@attendance/contract';
import { SchoolFixture, type FixtureMember } from '../../dev/fixtures/SchoolFixture';
import type { Services } from '../../server/src/core/services';
import { issueAccessToken } from '../support/testClient';

export const CONTESTED_GROUP_CAPACITY = 2;
const CLASS_COUNT = 3;
const ROSTER_SIZE = 10;
const APPLICANT_COUNT = 150;
const PAYER_COUNT = 30;

async function createList<Item>(length: number, createItem: (index: number) => Promise<Item>) {
  const items: Item[] = [];
  for (let index = 0; index < length; index++) {
    items.push(await createItem(index));
  }
  return items;
}

export async function seedSoakSchool(services: Services, contestedGroupCount: number) {
  const school = await SchoolFixture.create(services, { school: { plan: 'active' } });
  let callerCount = 0;

  async function createCaller<Member extends FixtureMember>(member: Member) {
    const accessToken = await issueAccessToken(services, member.userId);
    return { ...member, accessToken, clientAddress: `127.0.1.${++callerCount}` };
  }

  return {
    today: school.today,
    admin: await createCaller(school.admin),
    classes: await createList(CLASS_COUNT, async () => {
      const teacher = await createCaller(await school.addTeacher());
      const group = await school.addGroup({ teacherId: teacher.membershipId });
      const children = await school.addEnrolledChildren(group.id, ROSTER_SIZE);
      const { id } = await school.addClass(group.id, addDays(school.today, -1));
      return { classId: id, teacher, childIds: children.map((child) => child.id) };
    }),
    contestedGroups: await createList(contestedGroupCount, (index) =>
      school.addGroup({ name: `Grupa ${index}`, capacity: CONTESTED_GROUP_CAPACITY }),
    ),
    applicants: await createList(APPLICANT_COUNT, async () => createCaller(await school.addGuardian())),
    payers: await createList(PAYER_COUNT, async () => {
      const guardian = await createCaller(await school.addGuardian());
      return { ...guardian, childId: (await school.addChild(guardian.guardianId)).id };
    }),
  };
}

export type SoakSchool = Awaited<ReturnType<typeof seedSoakSchool>>;
