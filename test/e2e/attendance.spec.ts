import { getDialog, getScreen, openSection, pressButton } from './support/actions';
import {
  disconnectTeacher,
  getSegment,
  getText,
  listStoredMarks,
  openTodayClass,
  saveAllPresent,
} from './support/attendance';
import { expect, LAPTOP, test } from './support/fixtures';

test(
  '"All present" and Save store ten records and a history of 100%',
  { tag: '@check-6' },
  async ({ demo, openDevice }) => {
    const page = await openDevice(demo.teacher);

    await openTodayClass(page, 'Hip-hop Start');
    await saveAllPresent(page);

    await expect(getText(page, 'Sent')).toBeVisible();
    expect(await listStoredMarks(demo.school, demo.groupIds.hipHop)).toMatchObject(
      Array(10).fill({ status: 'present' }),
    );
    await pressButton(page, /^More actions/);
    await pressButton(getDialog(page), 'Group history');
    await expect(page.getByRole('img', { name: /: Present$/ })).toHaveCount(10);
    // The group's percentage and one for each child.
    await expect(getText(page, '100%')).toHaveCount(11);
  },
);

test(
  "marks saved offline appear on the admin's open screen after reconnecting",
  { tag: '@check-7' },
  async ({ demo, openDevice }) => {
    const [phone, laptop] = await Promise.all([
      openDevice(demo.teacher, { serviceWorkers: 'allow' }),
      openDevice(demo.admin, LAPTOP),
    ]);
    await openSection(laptop, 'Timetable');
    await getScreen(laptop).getByRole('button', { name: 'Hip-hop Start' }).first().click();
    await pressButton(laptop, /^Attendance/);
    await expect(getText(laptop, '0 of 10')).toBeVisible();
    await disconnectTeacher(phone);

    await openTodayClass(phone, 'Hip-hop Start');
    await pressButton(phone, 'All present');
    await getSegment(phone, 'Absent: Hanna Stępień').click();
    await pressButton(phone, 'Save (10)');
    await expect(getText(phone, 'Saved on this device')).toBeVisible();
    await expect(getText(phone, '10 marks to send')).toBeVisible();
    expect(await listStoredMarks(demo.school, demo.groupIds.hipHop)).toEqual([]);
    await phone.context().setOffline(false);

    await expect(getText(phone, 'Sent')).toBeVisible();
    await expect(getText(laptop, '9 of 10')).toBeVisible();
    await expect(getSegment(laptop, 'Absent: Hanna Stępień')).toBeChecked();
    await expect(getText(laptop, /^Marta Wiśniewska\s· /)).toHaveCount(10);
  },
);

test('unsaved taps survive leaving the screen', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.teacher);
  await openTodayClass(page, 'Hip-hop Start');
  await getSegment(page, 'Excused: Hanna Stępień').click();

  await pressButton(page, 'Back');
  await expect(getText(page, 'Unsaved changes')).toBeVisible();
  await openTodayClass(page, 'Hip-hop Start');

  await expect(getSegment(page, 'Excused: Hanna Stępień')).toBeChecked();
});
