import { expect, type Page } from '@playwright/test';
import type { SchoolFixture } from '../../../dev/fixtures/SchoolFixture';
import { getScreen, pressButton } from './actions';

export function listStoredMarks(school: SchoolFixture, groupId: string) {
  return school.services.unscopedDb
    .selectFrom('attendance')
    .innerJoin('classes', 'classes.id', 'attendance.classId')
    .innerJoin('children', 'children.id', 'attendance.childId')
    .select(['attendance.status', 'attendance.markedBy'])
    .where('classes.groupId', '=', groupId)
    .orderBy('children.name')
    .execute();
}

export function getText(page: Page, text: string | RegExp) {
  return getScreen(page).getByText(text, { exact: true });
}

/** `name` is a status and a child, such as "Absent: Zosia Nowak". */
export function getSegment(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

/** Opens today's class of a group from the teacher's Today screen. */
export async function openTodayClass(page: Page, groupName: string) {
  await getScreen(page).getByRole('button', { name: groupName }).first().click();
}

export async function saveAllPresent(page: Page) {
  await pressButton(page, 'All present');
  await pressButton(page, /^Save \(\d+\)$/);
}

export async function waitForServiceWorker(page: Page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

/** Waits on the Today screen until the app and the rosters are stored, then cuts the connection. */
export async function disconnectTeacher(page: Page) {
  await expect(getText(page, /^Ready offline/)).toBeVisible();
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
}
