import { buildTransferQrPayload } from '@attendance/contract';
import QRCode from 'qrcode';
import { expect, test } from 'vitest';
import { ACCOUNT_NUMBER, createBillingScenario } from '../../../../../test/support/billingScenario';
import { startTestServer } from '../../../../../test/support/testServer';

const server = await startTestServer();

async function createOverdueFamily() {
  const scenario = await createBillingScenario(server);
  await server.call(scenario.admin, 'updateBillingSettings', { accountNumber: ACCOUNT_NUMBER, dueDay: 10 });
  await scenario.issueCharge(20_000, '2027-01-04');
  await scenario.issueCharge(5000, '2027-02-10');
  return {
    ...scenario,
    sendReminders: (guardianId?: string) =>
      server.call(scenario.admin, 'sendPaymentReminders', { guardianId }),
    async addOverdueGuardian(email: string | null) {
      const guardian = await scenario.school.addGuardianRecord({ email });
      await scenario.issueCharge(7000, '2027-01-04', (await scenario.school.addChild(guardian.id)).id);
      return guardian;
    },
  };
}

test('a reminder states the overdue amount and the transfer details', async () => {
  const { guardian, sendReminders } = await createOverdueFamily();
  const { transferReference } = await server.call(guardian, 'getOwnBilling');

  await sendReminders();

  const [mail] = await server.readMail(guardian.email);
  expect(mail!.text).toContain(
    [
      'Numer rachunku: 94 0000 0000 1234 5678 9012 3456',
      'Kwota: 200,00\u00a0zł',
      `Tytuł: ${transferReference} Anna Nowak`,
    ].join('\n'),
  );
});

test('a reminder has the QR code of the overdue amount attached', async () => {
  const { guardian, sendReminders } = await createOverdueFamily();
  const { transfer } = await server.call(guardian, 'getOwnBilling');
  const expectedImage = await QRCode.toBuffer(buildTransferQrPayload(transfer!, 20_000), {
    errorCorrectionLevel: 'L',
    scale: 6,
  });

  await sendReminders();

  const [mail] = await server.readMail(guardian.email);
  expect(mail!.attachments.map(({ content }) => content)).toEqual([expectedImage]);
});

test("a reminder is written in the guardian's language", async () => {
  const { guardian, sendReminders } = await createOverdueFamily();
  await server.db.updateTable('users').set({ language: 'en' }).where('id', '=', guardian.userId).execute();

  await sendReminders();

  expect(await server.readMail(guardian.email)).toMatchObject([
    { subject: 'Payment reminder – Studio Tańca Iskra' },
  ]);
});

test('reminding one family, even without a login, mails only that family', async () => {
  const { guardian, sendReminders, addOverdueGuardian } = await createOverdueFamily();
  const otherGuardian = await addOverdueGuardian('bez.konta@example.com');

  await sendReminders(otherGuardian.id);

  expect(await server.readMail('bez.konta@example.com')).toHaveLength(1);
  expect(await server.readMail(guardian.email)).toEqual([]);
});

test('reminding all reports the families that got no mail', async () => {
  const { guardian, sendReminders, addOverdueGuardian } = await createOverdueFamily();
  await addOverdueGuardian(null);
  await addOverdueGuardian('ewa@example.com');
  await sendReminders(guardian.guardianId);

  expect(await sendReminders()).toEqual({ sentCount: 1, withoutEmailCount: 1, alreadyRemindedCount: 1 });
});

test('two simultaneous requests send one reminder', async () => {
  const { guardian, sendReminders } = await createOverdueFamily();

  await Promise.all([sendReminders(), sendReminders()]);

  expect(await server.readMail(guardian.email)).toHaveLength(1);
});

test('arrears show the date of the last reminder', async () => {
  const { admin, sendReminders } = await createOverdueFamily();
  await sendReminders();

  server.clock.setWarsawTime('2027-01-08');
  await sendReminders();

  expect((await server.call(admin, 'listArrears')).items).toMatchObject([{ lastReminderDate: '2027-01-08' }]);
});

test('a family that pays before the mail goes out gets no reminder', async () => {
  const { guardian, sendReminders, recordPayment } = await createOverdueFamily();
  await sendReminders();

  await recordPayment(20_000);

  expect(await server.readMail(guardian.email)).toEqual([]);
});
