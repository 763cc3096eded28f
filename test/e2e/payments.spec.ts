import { OPERATOR_NAMES } from '@attendance/contract';
import type { Page } from '@playwright/test';
import { AUTOPAY_MERCHANTS } from '../../dev/stand-ins/operatorKeys';
import { fillFields, getDialog, getScreen, openSection, pressButton } from './support/actions';
import { expect, LAPTOP, test } from './support/fixtures';

async function chooseOperator(page: Page, operatorName: string) {
  await pressButton(getDialog(page), new RegExp(`^${operatorName}`));
}

async function startPayment(page: Page, operatorName: string) {
  await openSection(page, 'Payments');
  await expect(getScreen(page).getByText('Balance −200.00 PLN')).toBeVisible();
  await pressButton(getScreen(page), 'Pay');
  await chooseOperator(page, operatorName);
}

function getTransaction(page: Page, operatorName: string) {
  return getScreen(page).getByRole('button', { name: operatorName });
}

test.afterEach(({ backend }) => {
  backend.standIns.payu.fault = null;
});

for (const operatorName of Object.values(OPERATOR_NAMES)) {
  test(
    `a successful ${operatorName} payment pays the charge`,
    { tag: '@check-8' },
    async ({ demo, openDevice }) => {
      const page = await openDevice(demo.guardian);
      const screen = getScreen(page);
      await startPayment(page, operatorName);

      await pressButton(page, 'Succeed');

      await expect(screen.getByText('Payment succeeded')).toBeVisible();
      await pressButton(page, 'See balance');
      await expect(screen.getByText('Balance 0.00 PLN')).toBeVisible();
      await screen.getByRole('tab', { name: 'Charges' }).click();
      await expect(screen).toContainText(/Zosia Nowak.*Paid/);
      await expect(screen.getByText(/^(Due \d|Overdue)/)).toHaveCount(0);
      await screen.getByRole('tab', { name: 'Transactions' }).click();
      await expect(getTransaction(page, operatorName)).toContainText(/200\.00.*Succeeded.*Test payment/);
    },
  );

  test(
    `a failed ${operatorName} payment leaves the charge open for a retry`,
    { tag: '@check-9' },
    async ({ demo, openDevice }) => {
      const page = await openDevice(demo.guardian);
      const screen = getScreen(page);
      await startPayment(page, operatorName);

      await pressButton(page, 'Fail');

      await expect(screen.getByText('Payment failed')).toBeVisible();
      await pressButton(page, 'See balance');
      await expect(screen.getByText('Balance −200.00 PLN')).toBeVisible();
      await expect(getTransaction(page, operatorName)).toContainText('Failed');
      await pressButton(screen, 'Retry payment');
      await chooseOperator(page, operatorName);
      await pressButton(page, 'Succeed');
      await expect(screen.getByText('Payment succeeded')).toBeVisible();
    },
  );
}

test('a pending status changes when the confirmation arrives', async ({ demo, openDevice, backend }) => {
  const { payu } = backend.standIns;
  const page = await openDevice(demo.guardian);
  await startPayment(page, 'PayU');
  await page.waitForURL('**/pay/*');
  const order = payu.getOrder(page.url());
  await pressButton(page, 'Never confirm');
  await expect(getScreen(page).getByText('Payment pending')).toBeVisible();

  await payu.submitOutcome(order, 'succeed');

  await expect(getScreen(page).getByText('Payment succeeded')).toBeVisible();
});

test('an outage of the operator is reported in the dialog', async ({ demo, openDevice, backend }) => {
  const page = await openDevice(demo.guardian);
  backend.standIns.payu.fault = 'outage';

  await startPayment(page, 'PayU');

  await expect(getDialog(page).getByText('Payment operator unavailable')).toBeVisible();
});

test('guardians get the transfer details once the only operator is disconnected', async ({
  demo,
  openDevice,
}) => {
  const { serviceId, sharedKey } = AUTOPAY_MERCHANTS.production;
  const adminPage = await openDevice(demo.admin, LAPTOP);
  await adminPage.goto('/settings/online-payments');
  await pressButton(adminPage, 'Enter Autopay keys');
  await adminPage.getByRole('radio', { name: 'Production' }).click();
  await fillFields(adminPage, { 'Service ID': serviceId, 'Shared key': sharedKey });
  await pressButton(adminPage, 'Save');
  await pressButton(adminPage, 'Turn on');
  await expect(adminPage.getByText('Autopay accepted a test order')).toBeVisible();

  await pressButton(adminPage, 'More actions: Autopay');
  await pressButton(adminPage, 'Disconnect');
  await pressButton(adminPage.getByRole('dialog', { name: 'Disconnect Autopay?' }), 'Disconnect');
  await expect(getScreen(adminPage).getByText('Not connected')).toHaveCount(2);

  const guardianPage = await openDevice(demo.guardian);
  await openSection(guardianPage, 'Payments');
  await pressButton(getScreen(guardianPage), 'Pay');
  await expect(getDialog(guardianPage).getByText('Pay by transfer')).toBeVisible();
});
