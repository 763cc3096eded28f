import { addDays, getWeekday } from '@attendance/contract';
import type { FixtureMember, SchoolFixture } from '../fixtures/SchoolFixture';
import { DEMO_GROUPS, type DemoGroup, type DemoGroupKey } from './demoGroups';
import { generateFamily } from './demoNames';
import { DEMO_HISTORY_DAYS, type DemoSchool } from './demoSchool';

const PLANNED_DAYS = 140;

interface SeededGroup extends DemoGroup {
  groupId: string;
  roomId: string;
  firstDate: string;
}

async function seedSeries(
  school: SchoolFixture,
  { groupId, roomId, startTime, endTime, ...group }: SeededGroup,
): Promise<void> {
  const lastDate = addDays(school.today, PLANNED_DAYS);
  for (const dayOffset of group.dayOffsets) {
    const firstDate = addDays(group.firstDate, dayOffset);
    const series = await school.insertRow('classSeries', {
      groupId,
      roomId,
      weekday: getWeekday(firstDate),
      startTime,
      endTime,
      firstDate,
      lastDate,
    });
    for (let date = firstDate; date <= lastDate; date = addDays(date, 7)) {
      await school.addClass(groupId, date, { seriesId: series.id, roomId, startTime, endTime });
    }
  }
}

async function seedChildren(
  school: SchoolFixture,
  group: SeededGroup,
  firstFamilyIndex: number,
): Promise<void> {
  for (let index = 0; index < group.childCount; index++) {
    const family = generateFamily(firstFamilyIndex + index);
    const guardian = await school.addGuardianRecord(family.guardian);
    const child = await school.addChild(guardian.id, {
      name: family.childName,
      birthDate: addDays(school.today, -365 * group.childAge - 29 * index - 20),
      safetyNote: index === 2 ? 'Astma. Inhalator jest w bocznej kieszeni plecaka.' : null,
    });
    await school.enrolChild(child.id, group.groupId, { firstDate: group.firstDate });
  }
}

export async function seedGroups(
  school: SchoolFixture,
  teachers: Record<DemoGroup['teacher'], FixtureMember>,
): Promise<DemoSchool['groupIds']> {
  const branch = await school.insertRow('locations', { name: 'Ursynów', address: 'al. KEN 48, Warszawa' });
  const roomIds = {
    mirror: school.roomId,
    small: (
      await school.insertRow('rooms', { locationId: school.locationId, name: 'Sala Mała', capacity: 12 })
    ).id,
    gym: (await school.insertRow('rooms', { locationId: branch.id, name: 'Sala Gimnastyczna', capacity: 24 }))
      .id,
  };

  const groupIds = {} as DemoSchool['groupIds'];
  let familyCount = 0;
  for (const [key, group] of Object.entries<DemoGroup>(DEMO_GROUPS)) {
    const { name, category, capacity, monthlyPrice } = group;
    const firstDate = addDays(school.today, group.isNew ? 0 : -DEMO_HISTORY_DAYS);
    const teacherId = teachers[group.teacher].membershipId;
    const { id: groupId } = await school.addGroup({
      name,
      category,
      capacity,
      monthlyPrice,
      teacherId,
      firstDate,
      lastDate: addDays(school.today, PLANNED_DAYS),
    });
    const seededGroup = { ...group, groupId, roomId: roomIds[group.room], firstDate };
    await seedSeries(school, seededGroup);
    await seedChildren(school, seededGroup, familyCount);
    familyCount += group.childCount;
    groupIds[key as DemoGroupKey] = groupId;
  }
  return groupIds;
}
