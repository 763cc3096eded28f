import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import type { TestCaller } from '../../../../test/support/testClient';
import { startTestServer } from '../../../../test/support/testServer';
import { createTimetableScenario } from '../../../../test/support/timetableScenario';
import { revokeCalendarFeeds } from '.';

const server = await startTestServer();
const date = '2027-01-12';

async function createFeed(member: TestCaller) {
  await server.call(member, 'createCalendarFeed');
  return (await server.call(member, 'getCalendarFeed')).url!;
}

async function fetchEvents(url: string) {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate } = new ICAL.Event(component);
    const status = component.getFirstPropertyValue('status');
    return { uid, sequence, summary, location, status, start: startDate.toString() };
  });
}

async function createSubscribedGuardian() {
  const scenario = await createTimetableScenario(server);
  const { id: classId } = await scenario.school.addClass(scenario.groupId, date);
  return { ...scenario, classId, url: await createFeed(scenario.guardian) };
}

test("a guardian's feed holds their own children's classes", async () => {
  const { school, groupId, url } = await createSubscribedGuardian();
  await school.addEnrolledChildren(groupId, 1);
  await school.addClass((await school.addGroup({ name: 'Jazz' })).id, date);

  expect(await fetchEvents(url)).toMatchObject([
    {
      summary: 'Balet (Zosia Nowak)',
      start: '2027-01-12T16:00:00Z',
      location: 'Mokotów, ul. Puławska 112, Warszawa',
      status: 'CONFIRMED',
    },
  ]);
});

test("a teacher's feed holds their own classes and no child's name", async () => {
  const { school, teacher } = await createSubscribedGuardian();
  await school.addClass((await school.addGroup({ name: 'Jazz' })).id, date);

  expect(await fetchEvents(await createFeed(teacher))).toMatchObject([{ summary: 'Balet' }]);
});

test('siblings in one class get separate events', async () => {
  const { school, guardian, groupId, url } = await createSubscribedGuardian();
  await school.enrolChild((await school.addChild(guardian.guardianId, { name: 'Jan Nowak' })).id, groupId);

  expect(new Set((await fetchEvents(url)).map(({ uid }) => uid)).size).toBe(2);
});

test('a moved class keeps its UID and gets a higher sequence', async () => {
  const { admin, classId, laterTimes, url } = await createSubscribedGuardian();
  const [before] = await fetchEvents(url);

  await server.call(admin, 'updateClass', { classId, date, ...laterTimes });

  expect(await fetchEvents(url)).toEqual([{ ...before, sequence: 1, start: '2027-01-12T17:00:00Z' }]);
});

test('a cancelled class keeps its UID and is marked cancelled', async () => {
  const { admin, classId, url } = await createSubscribedGuardian();
  const [before] = await fetchEvents(url);

  await server.call(admin, 'cancelClass', { classId });

  expect(await fetchEvents(url)).toEqual([
    { ...before, sequence: 1, status: 'CANCELLED', summary: 'Cancelled: Balet (Zosia Nowak)' },
  ]);
});

test('iCalendar syntax in a name stays text', async () => {
  const { groupId, url } = await createSubscribedGuardian();
  const name = 'Żółć; a, b\nEND:VEVENT\nBEGIN:VEVENT';
  await server.db.updateTable('groups').set({ name }).where('id', '=', groupId).execute();

  expect(await fetchEvents(url)).toMatchObject([{ summary: `${name} (Zosia Nowak)` }]);
});

test('the database does not hold the token', async () => {
  const { url } = await createSubscribedGuardian();

  const feeds = await server.db.selectFrom('calendarFeeds').selectAll().execute();

  expect(JSON.stringify(feeds)).not.toContain(url.split('/').at(-2));
});

test("an admin's preview does not reveal the guardian's address", async () => {
  const { admin, guardian } = await createSubscribedGuardian();

  expect(await server.call({ ...admin, previewGuardianId: guardian.guardianId }, 'getCalendarFeed')).toEqual({
    url: null,
  });
});

test.each(['createCalendarFeed', 'revokeCalendarFeed'] as const)(
  '%s revokes the current address',
  async (routeName) => {
    const { guardian, url } = await createSubscribedGuardian();

    await server.call(guardian, routeName);

    expect((await fetch(url)).status).toBe(404);
  },
);

test('an ended membership revokes the address, even if it is granted again', async () => {
  const { guardian, url } = await createSubscribedGuardian();
  const membership = server.db.updateTable('memberships').where('id', '=', guardian.membershipId);

  await membership.set({ endedAt: server.clock.now() }).execute();
  await membership.set({ endedAt: null }).execute();

  expect((await fetch(url)).status).toBe(404);
});

test("revokeCalendarFeeds covers all of one user's schools and no other user", async () => {
  const { guardian, teacher, url } = await createSubscribedGuardian();
  const otherSchoolUrl = await createFeed(
    await (await server.createSchool()).addMembership(guardian, 'teacher'),
  );
  const otherUserUrl = await createFeed(teacher);

  await revokeCalendarFeeds(server.db, guardian.userId);

  const responses = await Promise.all([url, otherSchoolUrl, otherUserUrl].map((feedUrl) => fetch(feedUrl)));
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 200]);
});
