import type { Page } from '@playwright/test';
import type { SchoolFixture } from '../../dev/fixtures/SchoolFixture';
import { getDialog, openSection, pressButton, signIn } from './support/actions';
import {
  disconnectTeacher,
  getSegment,
  getText,
  listStoredMarks,
  openTodayClass,
  saveAllPresent,
} from './support/attendance';
import { expect, test } from './support/fixtures';

const MARK_ROUTE_PATTERN = '**/mark_attendance_bulk';

test.use({ serviceWorkers: 'allow' });

/** Adds a teacher whose group "Balet" has two children and a class today. */
async function addTeacherWithClass(school: SchoolFixture) {
  const teacher = await school.addTeacher();
  const group = await school.addGroup({ teacherId: teacher.membershipId });
  await school.addEnrolledChildren(group.id, 2);
  const { id: classId } = await school.addClass(group.id, school.today);
  return { teacher, classId, listMarks: () => listStoredMarks(school, group.id) };
}

async function openTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto('/today');
  return tab;
}

async function restartApp(page: Page) {
  await page.close();
  return openTab(page);
}

test('marks survive two restarts without a network and are then sent', async ({ school, openDevice }) => {
  const { teacher, listMarks } = await addTeacherWithClass(school);
  let page = await openDevice(teacher);
  await disconnectTeacher(page);
  await openTodayClass(page, 'Balet');
  await saveAllPresent(page);
  await expect(getText(page, 'Saved on this device')).toBeVisible();

  page = await restartApp(page);
  await expect(getText(page, '2 marks to send')).toBeVisible();
  page = await restartApp(page);
  await expect(getText(page, /^No connection\s· updated/)).toBeVisible();
  await openTodayClass(page, 'Balet');
  await expect(getText(page, '2 of 2')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await listMarks()).toHaveLength(2);
});

test('marks survive closing the app with their request in flight', async ({ school, openDevice }) => {
  const { teacher, listMarks } = await addTeacherWithClass(school);
  // Playwright cannot reliably intercept the requests of a page that a service worker controls.
  const page = await openDevice(teacher, { serviceWorkers: 'block' });
  await page.route(MARK_ROUTE_PATTERN, () => undefined);
  await openTodayClass(page, 'Balet');
  await Promise.all([page.waitForRequest(MARK_ROUTE_PATTERN), saveAllPresent(page)]);
  // Closing the page releases the intercepted request, which must not reach the server.
  await page.context().setOffline(true);
  await page.close();
  await page.context().setOffline(false);
  expect(await listMarks()).toEqual([]);

  await openTab(page);

  await expect.poll(listMarks).toHaveLength(2);
});

test('the marks of two tabs all arrive when one tab was closed offline', async ({ school, openDevice }) => {
  const { teacher, listMarks } = await addTeacherWithClass(school);
  const firstTab = await openDevice(teacher);
  await disconnectTeacher(firstTab);
  const secondTab = await openTab(firstTab);
  for (const [tab, segmentName] of [
    [secondTab, 'Excused: Dziecko 02'],
    [firstTab, 'Absent: Dziecko 01'],
  ] as const) {
    await openTodayClass(tab, 'Balet');
    await getSegment(tab, segmentName).click();
    await pressButton(tab, 'Save (1)');
    await expect(getText(tab, 'Saved on this device')).toBeVisible();
  }

  await firstTab.close();
  await secondTab.context().setOffline(false);

  await expect.poll(listMarks).toMatchObject([{ status: 'absent' }, { status: 'excused' }]);
});

test('a full disk is reported and the taps stay unsaved', async ({ school, openDevice }) => {
  const page = await openDevice((await addTeacherWithClass(school)).teacher);
  await openTodayClass(page, 'Balet');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    // As with an exceeded quota, the request succeeds and its transaction then aborts.
    IDBObjectStore.prototype.put = function (...args) {
      const request = put.apply(this, args);
      request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });

  await saveAllPresent(page);

  await expect(getText(page, 'Attendance was not saved')).toBeVisible();
  await expect(getText(page, 'Unsaved changes')).toBeVisible();
});

test('refused marks show their reason until they are dismissed', async ({ school, openDevice }) => {
  const { teacher, classId } = await addTeacherWithClass(school);
  const page = await openDevice(teacher);
  await disconnectTeacher(page);
  await school.runInScope(({ db }) =>
    db.updateTable('classes').set({ status: 'cancelled' }).where('id', '=', classId).execute(),
  );
  await openTodayClass(page, 'Balet');
  await saveAllPresent(page);

  await page.context().setOffline(false);
  await expect(getText(page, '2 marks not saved')).toBeVisible();
  await pressButton(page, 'Show');
  await expect(getDialog(page).getByText('The class was cancelled')).toBeVisible();
  await pressButton(getDialog(page), 'Dismiss');

  await expect(page.getByText('2 marks not saved')).toHaveCount(0);
});

test("the next person on the device sees and sends nothing of the last one's", async ({
  school,
  openDevice,
}) => {
  const { teacher, listMarks } = await addTeacherWithClass(school);
  const page = await openDevice(teacher);
  await disconnectTeacher(page);
  await openTodayClass(page, 'Balet');
  await saveAllPresent(page);
  await pressButton(page, 'Back');
  await openSection(page, 'More');
  await pressButton(page, /Profile/);
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
  await pressButton(page, 'Sign in');
  await page.context().setOffline(false);

  await signIn(page, (await school.addTeacher()).email);

  await expect(getText(page, /^Ready offline/)).toBeVisible();
  await expect(page.getByText(/Balet|marks to send/)).toHaveCount(0);
  expect(await listMarks()).toEqual([]);
});
