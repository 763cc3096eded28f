import type { Page } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { endMemberships } from '../../server/src/features/members';
import { getScreen, openSection, pressButton, signIn } from './support/actions';
import { chooseFile } from './support/chooseFile';
import { buildLaunchOptions } from './support/chromium';
import { expect, LAPTOP, test } from './support/fixtures';

// Chromium plays this file as the camera's picture. One JPEG is a valid Motion JPEG stream.
const CAMERA_FILE_PATH = path.join(tmpdir(), `attendance-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: buildLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FILE_PATH}`,
  ]),
});
test.afterEach(() => rm(CAMERA_FILE_PATH, { force: true }));

async function openIdCode(page: Page) {
  await openSection(page, 'More');
  await pressButton(page, 'ID card');
  return page.getByRole('img', { name: 'ID card QR code' });
}

test(
  "the admin's camera resolves the code on a teacher's ID card",
  { tag: '@check-12' },
  async ({ backend, demo, openDevice }) => {
    const idCode = await openIdCode(await openDevice(demo.teacher, { deviceScaleFactor: 2 }));
    await idCode.screenshot({ path: CAMERA_FILE_PATH, type: 'jpeg' });
    const adminPage = await openDevice(demo.admin, { ...LAPTOP, permissions: ['camera'] });
    const decoderRequest = adminPage.waitForRequest(/\.wasm$/);

    await openSection(adminPage, 'Scan ID');

    await expect(getScreen(adminPage).getByText('Valid ID card', { exact: true })).toBeVisible();
    await expect(adminPage.getByRole('heading', { name: demo.teacher.name })).toBeVisible();
    expect(new URL((await decoderRequest).url()).origin).toBe(backend.url);
  },
);

test("a picture of a former teacher's offline card is refused", async ({ school, openDevice }) => {
  const teacher = await school.addTeacher();
  const teacherPage = await openDevice(null);
  const cardResponse = teacherPage.waitForResponse('/api/id-card', { timeout: 60_000 });
  await pressButton(teacherPage, 'Sign in');
  await signIn(teacherPage, teacher.email);
  await (await cardResponse).finished();
  await teacherPage.context().setOffline(true);
  const buffer = await (await openIdCode(teacherPage)).screenshot();
  await school.runInScope((scope) => endMemberships(scope, [teacher.membershipId]));
  const adminPage = await openDevice(school.admin, LAPTOP);
  await openSection(adminPage, 'Scan ID');

  await chooseFile(adminPage, 'Choose a picture', { name: 'card.png', mimeType: 'image/png', buffer });

  await expect(adminPage.getByText('This person is no longer a member of the school')).toBeVisible();
});
