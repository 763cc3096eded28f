import escapeHtml from 'escape-html';

export const OUTCOME_LABELS = {
  succeed: 'Succeed',
  fail: 'Fail',
  neverConfirm: 'Never confirm',
  succeedWithoutNotification: 'Succeed without a notification',
} as const;

export type PaymentOutcome = keyof typeof OUTCOME_LABELS;

const OUTCOME_HINTS: Record<PaymentOutcome, string> = {
  succeed: 'The bank accepts, and the operator confirms at once.',
  fail: 'The bank declines. The charge stays open.',
  neverConfirm: 'The operator never decides. The payment stays pending.',
  succeedWithoutNotification: 'The server finds out when it checks, 10 minutes later.',
};

interface PayPageContent {
  operatorName: string;
  environment: string;
  description: string;
  amount: number;
  isPayable: boolean;
  returnUrl: string;
}

const STYLES = `
  :root { color-scheme: light dark }
  body { margin: 0; padding: 1rem; font: 16px/1.5 system-ui; background: light-dark(#eef1f0, #111514) }
  main { max-width: 24rem; margin: 4vh auto; padding: 1.5rem; border-radius: 1rem; background: light-dark(#fff, #1e2422) }
  h1 { margin: 0; font-size: 1.25rem }
  p { margin: 0; color: light-dark(#4d5754, #aab5b1); overflow-wrap: anywhere }
  .amount { margin-top: 1.5rem; font-size: 2.25rem; font-weight: 700; color: inherit }
  form p { margin-top: .25rem; font-size: .8125rem; text-align: center }
  button, a { display: block; box-sizing: border-box; width: 100%; min-height: 3rem; margin-top: 1.25rem; padding: .7rem;
    border: 1px solid #7d8884; border-radius: .5rem; background: none; color: inherit; font: inherit; font-weight: 600;
    text-align: center; cursor: pointer }
  button[value=succeed] { border-color: #14703f; background: #14703f; color: #fff }
  button[value=fail] { color: light-dark(#b42323, #ff9a94) }`;

function renderOutcomeForm(): string {
  const buttons = (Object.keys(OUTCOME_LABELS) as PaymentOutcome[]).map(
    (outcome) =>
      `<button name="outcome" value="${outcome}">${OUTCOME_LABELS[outcome]}</button><p>${OUTCOME_HINTS[outcome]}</p>`,
  );
  return `<form method="post">${buttons.join('')}</form>`;
}

export function renderPayPage(content: PayPageContent): string {
  const { operatorName, environment, description, amount, isPayable, returnUrl } = content;
  const returnLink = `<a href="${escapeHtml(returnUrl)}">This order is closed. Return to the app</a>`;
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${operatorName} stand-in</title><link rel="icon" href="data:,"><style>${STYLES}</style>
    <main>
      <h1>${operatorName} stand-in</h1><p>Local ${environment} environment. No money moves.</p>
      <p class="amount">${(amount / 100).toFixed(2)} PLN</p><p>${escapeHtml(description)}</p>
      ${isPayable ? renderOutcomeForm() : returnLink}
    </main>`;
}
