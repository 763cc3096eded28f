import { familyImportInput, hasImportChanges, IMPORT_ANSWERS } from '@attendance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildFamilyCsv, type FamilyFileRow } from '../../../../dev/fixtures/familyFile';
import { startTestServer } from '../../../../test/support/testServer';
import { importFamilies } from './importFamilies';

const server = await startTestServer();

// The pools are small so that rows contradict each other.
const names = fc.constantFrom('', 'Anna Nowak', 'Anna Nowak', 'Anna', 'Piotr Nowak');
const emails = fc.constantFrom('', '', 'anna@example.com', 'dom@example.com');
const phones = fc.constantFrom('', '', '600100200', '600100300');
const amounts = fc.constantFrom('', 100, 200);
const rows = fc.record({
  childName: fc.constantFrom('Zofia Nowak', 'Zofia Nowak', 'Jan Nowak', 'Lena Nowak'),
  birthDate: fc.constantFrom('', '11.05.2018', '23.11.2016'),
  guardianName: names,
  guardianEmail: emails,
  guardianPhone: phones,
  groupName: fc.constantFrom('', 'Balet', 'Judo'),
  safetyNote: fc.constantFrom('', 'Astma'),
  debt: amounts,
  credit: amounts,
});
const secondGuardians = fc.oneof(
  fc.constant({}),
  fc.record({ secondGuardianName: names, secondGuardianEmail: emails, secondGuardianPhone: phones }),
);
const files = fc.array(
  fc.tuple(rows, secondGuardians).map(([row, secondGuardian]) => ({ ...row, ...secondGuardian })),
  { minLength: 1, maxLength: 14, size: 'max' },
);
const answers = fc.record({
  namesakeGuardians: fc.constantFrom(...IMPORT_ANSWERS.namesakeGuardians),
  registeredGuardians: fc.constantFrom(...IMPORT_ANSWERS.registeredGuardians),
  repeatedBalances: fc.constantFrom(...IMPORT_ANSWERS.repeatedBalances),
  fullGroups: fc.constantFrom(...IMPORT_ANSWERS.fullGroups),
});

/** Calls the feature without its route, whose rate limit allows too few runs. */
async function createImporter(options: object) {
  const school = await server.createSchool();
  return (file: FamilyFileRow[]) => {
    server.clock.advanceBy(1000);
    return school.runInScope((scope) =>
      importFamilies(scope, buildFamilyCsv(file), familyImportInput.cast(options)),
    );
  };
}

test('a second import of any file adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.option(files, { freq: 2 }), files, answers, async (earlierFile, file, options) => {
      const importFile = await createImporter(options);
      if (earlierFile) {
        await importFile(earlierFile);
      }
      await importFile(file);

      expect(await importFile(file)).not.toSatisfy(hasImportChanges);
    }),
    { seed: 1, numRuns: 15 },
  );
});
