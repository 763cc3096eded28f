import { recordPayments } from '../../server/src/features/billing';
import type { TestServer } from './testServer';

/** The mother is the primary guardian of Zosia and Lena. The father is linked to Zosia only. */
export async function createFamilyScenario(server: TestServer) {
  const school = await server.createSchool();
  const mother = await school.addGuardian({ displayName: 'Anna Żółkiewska', phone: '601234567' });
  const father = await school.addGuardian({ displayName: 'Piotr Nowak', phone: '502345678' });
  const zosia = await school.addChild(mother.guardianId, { name: 'Zosia Nowak' });
  const lena = await school.addChild(mother.guardianId, { name: 'Lena Łęcka' });
  await school.insertRow('childGuardians', { childId: zosia.id, guardianId: father.guardianId });
  return {
    school,
    admin: school.admin,
    mother,
    father,
    zosia,
    lena,
    recordCashPayment: (guardianId: string, amount: number) =>
      school.runInScope((scope) =>
        recordPayments(scope, [{ guardianId, amount, method: 'cash', paidAt: scope.now }]),
      ),
  };
}
