import { addDays, DAY_MS, formatDate, getWeekStart } from '@attendance/contract';
import type { Page } from '@playwright/test';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { insertSeries } from '../../server/src/features/timetable';
import { fillFields, getDialog, getScreen, openSection, pressButton, selectOption } from './support/actions';
import { waitForServiceWorker } from './support/attendance';
import { expect, LAPTOP, test } from './support/fixtures';

function getNextMonday(school: SchoolFixture) {
  return addDays(getWeekStart(school.today), 7);
}

function toTypedDate(date: string) {
  return date.split('-').reverse().join('.');
}

async function addEnrolledFamily(school: SchoolFixture) {
  const guardian = await school.addGuardian();
  const { id: groupId } = await school.addGroup();
  await school.enrolChild((await school.addChild(guardian.guardianId)).id, groupId);
  return { guardian, groupId };
}

async function openFullSchedule(page: Page) {
  await openSection(page, 'Schedule');
  await getScreen(page).getByRole('tab', { name: 'All' }).click();
}

test(
  'a cancelled class reaches the guardian as a push and is struck through',
  { tag: '@check-10' },
  async ({ demo, openDevice }) => {
    const tomorrow = addDays(demo.school.today, 1);
    const guardian = await openDevice(demo.guardian);
    await openFullSchedule(guardian);
    const admin = await openDevice(demo.admin, LAPTOP);
    await admin.goto(`/timetable?date=${tomorrow}`);

    await pressButton(admin, new RegExp(`^Balet 7–9 lat · ${formatDate(tomorrow, 'weekdayLong', 'en')}`));
    await pressButton(admin, 'Cancel class');
    await fillFields(getDialog(admin), { Reason: 'The heating is broken' });
    await pressButton(getDialog(admin), 'Cancel class');

    await expect(
      guardian.getByRole('alert').filter({ hasText: 'Class cancelled: Balet 7–9 lat' }),
    ).toBeVisible();
    const row = getScreen(guardian).getByRole('button', { name: /The heating is broken/ });
    await expect(row).toContainText('Cancelled');
    await expect(row.getByText('Balet 7–9 lat')).toHaveCSS('text-decoration-line', 'line-through');
    await expect(admin.getByRole('button', { name: 'Call Anna Nowak' })).toBeVisible();
  },
);

test('an admin adds a weekly series after accepting a clash', async ({ school, openDevice }) => {
  const monday = getNextMonday(school);
  await school.addClass((await school.addGroup()).id, monday);
  await school.addGroup({ name: 'Jazz' });
  const page = await openDevice(school.admin, LAPTOP);
  await openSection(page, 'Timetable');
  await pressButton(page, 'Next week');

  await pressButton(page, /^Mon, .*add a class$/);
  await selectOption(page, 'Group', /Jazz/);
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await fillFields(getDialog(page), { Start: '1730', Until: toTypedDate(addDays(monday, 13)) });
  await pressButton(getDialog(page), 'Save');
  await expect(getDialog(page)).toContainText('Sala Lustrzana is taken by Balet');
  await pressButton(page, 'Save anyway');

  await expect(page.getByText('4 classes added')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Jazz .* 17:30–18:30/ })).toHaveCount(2);
});

test("a phone in London shows a moved series in the school's time", async ({ school, openDevice }) => {
  const { guardian, groupId } = await addEnrolledFamily(school);
  const firstDate = getNextMonday(school);
  const series = { groupId, roomId: school.roomId, weekday: 2, startTime: '17:00', endTime: '18:00' };
  const [classId] = await school.runInScope((scope) =>
    insertSeries(scope, [{ ...series, firstDate, lastDate: addDays(firstDate, 20) }]),
  );
  const phone = await openDevice(guardian, { timezoneId: 'Europe/London' });
  await openFullSchedule(phone);
  const admin = await openDevice(school.admin);
  await admin.goto(`/timetable/${classId}`);

  await pressButton(admin, 'Change time or room');
  await admin.getByRole('tab', { name: 'This and following' }).click();
  await fillFields(getDialog(admin), { Start: '18' });
  await pressButton(getDialog(admin), 'Save');

  await expect(getScreen(phone).getByText('17:00 → 18:00')).toHaveCount(3);
});

test('the schedule opens offline in the following week, with its age', async ({ school, openDevice }) => {
  const { guardian, groupId } = await addEnrolledFamily(school);
  await school.addClass(groupId, addDays(getNextMonday(school), 3));
  const page = await openDevice(guardian, { serviceWorkers: 'allow' });
  await openSection(page, 'Schedule');
  await expect(getScreen(page).getByText('No classes this week')).toBeVisible();
  await waitForServiceWorker(page);
  const readStorage = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain('getGuardianSchedule');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.parse(getNextMonday(school)) + 2 * DAY_MS);
  await page.reload();

  await expect(getScreen(page).getByRole('button', { name: /Balet.*Zosia Nowak/ })).toBeVisible();
  await expect(getScreen(page).getByText(/No connection\s· updated \d+ days? ago/)).toBeVisible();
});

test('a crowded hour of the week grid opens as a list', async ({ school, openDevice }) => {
  for (let number = 1; number <= 9; number++) {
    await school.addClass((await school.addGroup({ name: `Grupa ${number}` })).id, school.today);
  }
  const page = await openDevice(school.admin, LAPTOP);
  await openSection(page, 'Timetable');

  await pressButton(page, /^\+6 more/);
  await pressButton(getDialog(page), /Grupa 9/);

  await expect(page.getByRole('heading', { name: 'Grupa 9' })).toBeVisible();
});
