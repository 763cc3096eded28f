import type { FamilyImportOptions } from '@attendance/contract';
import type { Updateable } from 'kysely';
import { buildFamilyCsv, type FamilyFileRow } from '../../dev/fixtures/familyFile';
import type { Children, DB } from '../../server/src/core/db/schema.generated';
import type { TestServer } from './testServer';

export const ZOFIA = {
  childName: 'Zofia Nowak',
  birthDate: '11.05.2018',
  guardianName: 'Anna Nowak',
  guardianEmail: 'anna@example.com',
} satisfies FamilyFileRow;

/** Zofia's brother. */
export const JAN = { ...ZOFIA, childName: 'Jan Nowak', birthDate: '23.11.2016' } satisfies FamilyFileRow;

/** Rows under the template's headings, CSV text, or the bytes of a file. */
type FileSource = FamilyFileRow[] | string | Uint8Array;

function toRequestOptions(source: FileSource) {
  return { upload: Array.isArray(source) ? buildFamilyCsv(source) : Buffer.from(source) };
}

export async function createImportScenario(server: TestServer) {
  const school = await server.createSchool();
  return {
    school,
    previewFile: (source: FileSource, options: Partial<FamilyImportOptions> = {}) =>
      server.call(school.admin, 'previewFamilyImport', options, toRequestOptions(source)),
    importFile: (source: FileSource, options: Partial<FamilyImportOptions> = {}) =>
      server.call(school.admin, 'importFamilies', options, toRequestOptions(source)),
    listRows: (table: keyof DB) => school.runInScope(({ db }) => db.selectFrom(table).selectAll().execute()),
    updateChildren: (values: Updateable<Children>) =>
      school.runInScope(({ db }) => db.updateTable('children').set(values).execute()),
    /** Has the effect of an accepted invitation. */
    attachLogin: async (guardianName: string) => {
      const { userId } = await school.addMember('guardian');
      await school.runInScope(({ db }) =>
        db.updateTable('guardians').set({ userId }).where('name', '=', guardianName).execute(),
      );
    },
  };
}
