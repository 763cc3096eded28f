import { LANGUAGES, TABLE_FORMATS, type Language, type TableFormat } from '@attendance/contract';
import { describe, expect, test } from 'vitest';
import type { SchoolFixture } from '../../../../dev/fixtures/SchoolFixture';
import { createImportScenario } from '../../../../test/support/familyImport';
import { hashSchoolData } from '../../../../test/support/schoolData';
import { startTestServer } from '../../../../test/support/testServer';

const server = await startTestServer();

async function addFamily(school: SchoolFixture) {
  const guardian = await school.addGuardianRecord({
    name: '@Anna "Ania" Żak',
    email: 'anna@example.com',
    phone: '+380501234567',
  });
  const secondGuardian = await school.addGuardianRecord({ name: 'Piotr van der Berg' });
  const child = await school.addChild(guardian.id, { name: '=SUM(A1;B1)', safetyNote: '- orzechy\n- astma' });
  const sibling = await school.addChild(guardian.id, { name: 'Łukasz Żak', birthDate: null });
  await school.insertRow('childGuardians', { childId: child.id, guardianId: secondGuardian.id });
  const ballet = await school.addGroup({ name: 'Balet; 7+', monthlyPrice: 16_550 });
  await school.enrolChild(child.id, ballet.id, { discountPercent: 100 });
  await school.enrolChild(child.id, (await school.addGroup({ name: 'Judo' })).id, { discountAmount: 2050 });
  await school.addCharge(sibling.id, { amount: 120_050 });
}

async function exportFamilies(
  { admin }: SchoolFixture,
  format: TableFormat = 'csv',
  language: Language = 'pl',
) {
  return Buffer.from((await server.call(admin, 'exportFamilies', { format, language })).bytes);
}

describe.each(TABLE_FORMATS)('an export to %s', (format) => {
  test.each(LANGUAGES)('with headings in %s gives another school the same data', async (language) => {
    const source = await createImportScenario(server);
    await addFamily(source.school);
    await source.importFile([{ childName: 'Maja Kęs', guardianName: 'Józef Kęs', credit: '50,25' }]);
    const target = await createImportScenario(server);

    await target.importFile(await exportFamilies(source.school, format, language));

    expect(String(await exportFamilies(target.school))).toBe(String(await exportFamilies(source.school)));
    expect(await target.listRows('children')).toContainEqual(
      expect.objectContaining({ name: '=SUM(A1;B1)' }),
    );
  });

  test('changes nothing in its own school', async () => {
    const { school, importFile } = await createImportScenario(server);
    await addFamily(school);
    const file = await exportFamilies(school, format);
    const initialHash = await hashSchoolData(school);

    await importFile(file);

    expect(await hashSchoolData(school)).toBe(initialHash);
  });
});
