import { PDF_BYTES } from '../support/posts';
import { fillFields, getDialog, getScreen, openSection, pressButton } from './support/actions';
import { chooseFile } from './support/chooseFile';
import { expect, LAPTOP, test } from './support/fixtures';

test(
  'a survey for one group is hidden from a guardian of another',
  { tag: '@check-11' },
  async ({ demo, openDevice }) => {
    const adminPage = await openDevice(demo.admin, LAPTOP);
    const guardianPage = await openDevice(demo.guardian);

    await openSection(adminPage, 'Publish');
    await pressButton(adminPage, 'New post');
    await adminPage.getByRole('radio', { name: 'Survey', exact: true }).click();
    await adminPage.getByRole('radio', { name: 'Selected groups' }).click();
    await pressButton(adminPage, /^Groups:/);
    await getDialog(adminPage).getByRole('checkbox', { name: 'Balet 7–9 lat' }).click();
    await pressButton(getDialog(adminPage), 'Done');
    await expect(adminPage.getByText(/^Reaches \d+ guardians and 1 teacher$/)).toBeVisible();
    await fillFields(adminPage, {
      Title: 'Wyjście do teatru',
      'Question 1': 'Który dzień pasuje?',
      'Answer 1': 'Sobota',
      'Answer 2': 'Niedziela',
    });
    await pressButton(adminPage, 'Publish');
    await pressButton(adminPage.getByRole('dialog', { name: 'Publish now?' }), 'Publish');

    await pressButton(guardianPage.getByRole('alert'), /Survey: Wyjście do teatru/);
    await guardianPage.getByRole('radio', { name: 'Niedziela' }).click();
    await pressButton(guardianPage, 'Send answers');
    await expect(getScreen(adminPage).getByText('1 person answered')).toBeVisible();
    await expect(adminPage.getByRole('progressbar', { name: 'Niedziela' })).toHaveAttribute(
      'aria-valuenow',
      '1',
    );

    const outsiderPage = await openDevice(demo.secondGuardian);
    await openSection(outsiderPage, 'News');
    await expect(getScreen(outsiderPage).getByText('Regulamin zajęć')).toBeVisible();
    await expect(outsiderPage.getByText('Wyjście do teatru')).toHaveCount(0);
    await outsiderPage.goto(guardianPage.url());
    await expect(getScreen(outsiderPage).getByText('This is no longer available')).toBeVisible();
  },
);

test("an uploaded document opens in a guardian's viewer", async ({ school, openDevice }) => {
  const guardian = await school.addGuardian();
  const adminPage = await openDevice(school.admin);
  await adminPage.goto('/publish/new?type=document');
  await fillFields(adminPage, { Title: 'Cennik' });
  await chooseFile(adminPage, 'Choose a file', {
    name: 'Cennik 2027.pdf',
    mimeType: 'application/pdf',
    buffer: PDF_BYTES,
  });
  await expect(adminPage.getByText('Cennik 2027.pdf')).toBeVisible();
  await pressButton(adminPage, 'Publish');
  await pressButton(getDialog(adminPage), 'Publish');
  const guardianPage = await openDevice(guardian);

  await pressButton(guardianPage.getByRole('alert'), /Cennik/);
  await pressButton(guardianPage, /Cennik 2027\.pdf/);

  const fileUrl = await guardianPage.getByTitle('Cennik 2027.pdf').getAttribute('src');
  expect(await (await guardianPage.request.get(fileUrl!)).body()).toEqual(PDF_BYTES);
});
