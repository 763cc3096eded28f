import iconv from 'iconv-lite';
import {
  fillFields,
  getDialog,
  getScreen,
  pressButton,
  selectOption,
  waitForMailLink,
} from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';
import { previewFamilyFile } from './support/importFamilies';

const OFFICE_LIST = iconv.encode(
  `Lista uczestników zajęć

Lp.;Nazwisko i imię;Data ur.;Rodzic;E-mail;Zajęcia;Saldo
1;WIŚNIEWSKA Zofia;11.05.2018;Małgorzata Wiśniewska;gosia@import.example.com;Pływanie;-1 200,50 zł
2;WIŚNIEWSKI Łukasz;23.11.2016;Małgorzata Wiśniewska;gosia@import.example.com;Pływanie;
3;DĄBROWSKA Łucja;31.02.2019;Żaneta Dąbrowska;zaneta@import.example.com;Pływanie;
`,
  'windows-1250',
);

test("an admin imports the office's list and then invites the guardians", async ({
  school,
  backend,
  openDevice,
}) => {
  const page = await openDevice(school.admin);
  const screen = getScreen(page);
  await previewFamilyFile(page, OFFICE_LIST);
  await expect(screen.getByText('Row 6 · DĄBROWSKA Łucja')).toBeVisible();
  await expect(screen.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();

  await screen.getByRole('radio', { name: /^The family owes money/ }).click();
  await pressButton(screen, /^Pływanie/);
  await fillFields(getDialog(page), { 'Monthly price': '165,50' });
  await pressButton(getDialog(page), 'Save');
  await expect(screen.getByText('2 children · 165.50 PLN')).toBeVisible();
  await pressButton(page, 'Import');
  await pressButton(screen, /^Invite guardians/);
  await pressButton(page, 'Send invitations');

  await waitForMailLink(backend.standIns, 'gosia@import.example.com', 'invitation');
  await pressButton(page, 'Go to families');
  await expect(screen.getByText('Małgorzata Wiśniewska')).toBeVisible();
});

test('changing the encoding reads the file again', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin, LAPTOP);
  await previewFamilyFile(page, OFFICE_LIST);

  await pressButton(page, /^Encoding/);
  await page.getByRole('radio', { name: 'Windows-1252' }).click();

  await expect(getScreen(page).getByText('Row 6 · D¥BROWSKA £ucja')).toBeVisible();
});

test('an admin assigns unknown columns and matches a group to an existing one', async ({
  school,
  openDevice,
}) => {
  await school.addGroup({ name: 'Balet' });
  const page = await openDevice(school.admin, LAPTOP);
  await previewFamilyFile(page, Buffer.from('Kto;Z kim;Na co\nZofia Nowak;Anna Nowak;Taniec'));

  for (const [heading, field] of [
    ['Kto', 'Child'],
    ['Z kim', 'Guardian'],
    ['Na co', 'Group'],
  ]) {
    await pressButton(page, new RegExp(`^Column [A-C].*${heading}`));
    await page.getByRole('radio', { name: field, exact: true }).click();
  }
  await page.getByRole('radio', { name: 'Column headings' }).click();
  await pressButton(page, /^Taniec/);
  await selectOption(page, 'Enrol the children in', /^Balet/);
  await pressButton(getDialog(page), 'Save');
  await expect(getScreen(page).getByText('Taniec → Balet')).toBeVisible();
  await pressButton(page, 'Import');

  await expect(getScreen(page).getByText('Import complete')).toBeVisible();
  await expect(getScreen(page).getByText('1 new child')).toBeVisible();
});

test('a PDF is refused with advice', async ({ school, openDevice }) => {
  const page = await openDevice(school.admin);

  await previewFamilyFile(page, Buffer.from('%PDF-1.7'), 'lista.pdf');

  await expect(getScreen(page).getByText('download the same data as CSV or .xlsx')).toBeVisible();
});
