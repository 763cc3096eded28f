import { DAY_MS, HOUR_MS, MINUTE_MS, type RouteName } from '@attendance/contract';

export interface RateLimitRule {
  /** Routes that use the same rule share its counters. */
  name: string;
  /** What a counter belongs to: the client's network, the `email` of the body, or their combination. */
  key: ('network' | 'email')[];
  maxCount: number;
  windowMs: number;
  countsFailuresOnly?: boolean;
}

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const PASSWORD_ATTEMPTS: RateLimitRule[] = [
  {
    name: 'passwordsByNetwork',
    key: ['network'],
    maxCount: 100,
    windowMs: QUARTER_HOUR_MS,
    countsFailuresOnly: true,
  },
  {
    name: 'passwordsByPair',
    key: ['network', 'email'],
    maxCount: 10,
    windowMs: QUARTER_HOUR_MS,
    countsFailuresOnly: true,
  },
  // Higher than one network can reach, so that a stranger cannot lock the owner out.
  { name: 'passwordsByEmail', key: ['email'], maxCount: 100, windowMs: HOUR_MS, countsFailuresOnly: true },
];

function limitNetwork(name: string, maxCount: number, windowMs: number): RateLimitRule {
  return { name, key: ['network'], maxCount, windowMs };
}

const CODE_GUESSES = { ...limitNetwork('codeGuesses', 60, QUARTER_HOUR_MS), countsFailuresOnly: true };
const PASSWORD_CONFIRMATIONS = {
  ...limitNetwork('passwordConfirmations', 20, QUARTER_HOUR_MS),
  countsFailuresOnly: true,
};

const IMPORTS = limitNetwork('imports', 300, QUARTER_HOUR_MS);
const EXPORTS = limitNetwork('exports', 100, QUARTER_HOUR_MS);

// Limits by network leave room for a hall full of parents on one Wi-Fi.
export const RATE_LIMIT_RULES: Partial<Record<RouteName, RateLimitRule[]>> = {
  signIn: PASSWORD_ATTEMPTS,
  register: [limitNetwork('registrations', 100, HOUR_MS), ...PASSWORD_ATTEMPTS],
  changePassword: [PASSWORD_CONFIRMATIONS],
  exportOwnData: [PASSWORD_CONFIRMATIONS],
  deleteAccount: [PASSWORD_CONFIRMATIONS],
  deleteSchool: [PASSWORD_CONFIRMATIONS],
  requestPasswordReset: [
    limitNetwork('resetsByNetwork', 30, HOUR_MS),
    { name: 'resetsByEmail', key: ['email'], maxCount: 5, windowMs: HOUR_MS },
  ],
  resetPassword: [CODE_GUESSES],
  previewJoinCode: [CODE_GUESSES],
  joinSchool: [CODE_GUESSES],
  getPublicEnrolmentForm: [CODE_GUESSES],
  sendPublicRequest: [
    CODE_GUESSES,
    limitNetwork('publicRequestsByNetwork', 100, HOUR_MS),
    { name: 'publicRequestsByEmail', key: ['email'], maxCount: 30, windowMs: HOUR_MS },
  ],
  createSchool: [limitNetwork('newSchools', 30, DAY_MS)],
  uploadDocument: [limitNetwork('documentUploads', 100, HOUR_MS)],
  startPayment: [limitNetwork('paymentOrders', 200, QUARTER_HOUR_MS)],
  checkOperatorKeys: [limitNetwork('operatorKeyChecks', 30, HOUR_MS)],
  previewFamilyImport: [IMPORTS],
  importFamilies: [IMPORTS],
  previewStatementImport: [IMPORTS],
  importStatement: [IMPORTS],
  exportFamily: [EXPORTS],
  exportFamilies: [EXPORTS],
  exportAttendance: [EXPORTS],
  exportCharges: [EXPORTS],
  exportPayments: [EXPORTS],
  exportArrears: [EXPORTS],
  exportSurveyAnswers: [EXPORTS],
  exportTeacherHours: [EXPORTS],
};
