import type { Page } from '@playwright/test';
import { getDialog, getScreen, pressButton } from './support/actions';
import { getText } from './support/attendance';
import { expect, test } from './support/fixtures';

const BALLET_CLASS_PATTERN = /16:30.*Balet 7–9 lat.*Zosia Nowak/;

async function openClassFromHome(page: Page, name: RegExp) {
  await getScreen(page).getByRole('button', { name }).first().click();
}

function getSlots(page: Page) {
  return getScreen(page).getByRole('button', { name: /free places?/ });
}

test(
  "reporting tomorrow's absence excuses it and lists make-up slots",
  { tag: '@check-4' },
  async ({ demo, openDevice }) => {
    const page = await openDevice(demo.guardian);
    await openClassFromHome(page, BALLET_CLASS_PATTERN);
    await expect(getText(page, /^Report by 14:30 .*to keep a make-up$/)).toBeVisible();

    await pressButton(page, 'Report absence');

    await expect(getText(page, 'Excused')).toBeVisible();
    await expect(getSlots(page).first()).toContainText('Balet Ursynów');
  },
);

test('a class that has started cannot be reported', { tag: '@check-5' }, async ({ demo, openDevice }) => {
  const { startTime } = await demo.school.runInScope(({ db, now, today }) =>
    db
      .selectFrom('classes')
      .select('startTime')
      .where('groupId', '=', demo.groupIds.rhythmics)
      .where('date', '=', today)
      .where('startsAt', '<=', now)
      .executeTakeFirstOrThrow(),
  );
  const page = await openDevice(demo.guardian);

  await openClassFromHome(page, new RegExp(`${startTime}.*Rytmika.*Jan Nowak`));

  await expect(page.getByRole('button', { name: 'Report absence' })).toBeDisabled();
  await expect(getText(page, 'Class already started')).toBeVisible();
});

test('a guardian books a make-up, moves it and cancels the booking', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.guardian);
  await pressButton(page, /^Book a make-up/);

  for (const slotIndex of [2, 3]) {
    const slotTitle = await getSlots(page)
      .nth(slotIndex)
      .getByText(/17:00$/)
      .innerText();
    await getSlots(page).nth(slotIndex).click();
    await pressButton(getDialog(page), 'Book');
    await expect(getText(page, `${slotTitle}–18:00`)).toBeVisible();
    await expect(getText(page, slotTitle)).toBeHidden();
  }
  await pressButton(page, 'Cancel booking');
  await pressButton(getDialog(page), 'Cancel booking');

  await expect(getText(page, 'Make-up slots')).toBeVisible();
});

test('a report made offline is refused and is not sent later', async ({ demo, openDevice }) => {
  const page = await openDevice(demo.guardian);
  await openClassFromHome(page, BALLET_CLASS_PATTERN);
  await expect(page.getByRole('button', { name: 'Report absence' })).toBeEnabled();
  await page.context().setOffline(true);

  await pressButton(page, 'Report absence');
  await expect(page.getByRole('alert').filter({ hasText: 'You are offline' })).toBeVisible();
  await page.context().setOffline(false);
  await expect(getText(page, /^No connection/)).toBeHidden();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Report absence' })).toBeEnabled();
});
