/** A server feature imports only features of lower levels. */
const FEATURE_LEVELS = [
  ['auth', 'notifications', 'files', 'spreadsheets', 'audit'],
  ['account', 'members', 'locations', 'trial', 'idCard'],
  ['schools', 'groups', 'families'],
  ['invitations', 'joinCodes', 'billing', 'timetable'],
  ['payments', 'bankStatements', 'enrolment', 'calendarFeed', 'makeups'],
  ['tuition', 'posts', 'attendance'],
  ['absences'],
  ['overview', 'seasons'],
  ['imports', 'exports', 'privacy'],
];

const levelRules = FEATURE_LEVELS.map((features, level) => ({
  name: `feature-level-${level}`,
  from: { path: `^server/src/features/(${features.join('|')})/` },
  to: {
    path: '^server/src/features/',
    pathNot: `^server/src/features/(${['$1', ...FEATURE_LEVELS.slice(0, level).flat()].join('|')})/`,
  },
}));

const rules = [
  { name: 'no-circular', from: {}, to: { circular: true } },
  { name: 'no-dev-or-test-import', from: {}, to: { path: '^(dev|test|bench)/' } },
  { name: 'app-not-to-server', from: { path: '^app/' }, to: { path: '^server/' } },
  { name: 'server-not-to-app', from: { path: '^server/' }, to: { path: '^app/' } },
  { name: 'contract-is-a-leaf', from: { path: '^contract/' }, to: { path: '^(app|server)/' } },
  {
    name: 'core-not-to-features',
    from: { path: '^server/src/core/' },
    to: { path: '^server/src/(features|workflows)/' },
  },
  {
    name: 'features-not-to-workflows',
    from: { path: '^server/src/features/' },
    to: { path: '^server/src/workflows/' },
  },
  {
    name: 'feature-index-only',
    from: { path: '^server/src/((?:features|workflows)/[^/]+)/' },
    to: {
      path: '^server/src/(features|workflows)/',
      pathNot: ['^server/src/$1/', '^server/src/[^/]+/[^/]+/index\\.ts$'],
    },
  },
  {
    name: 'app-base-not-to-features',
    from: { path: '^app/src/(ui|api|session|platform)/' },
    to: { path: '^app/src/features/' },
  },
  {
    name: 'platform-from-entry-only',
    from: { path: '^app/src/', pathNot: '^app/src/platform/(phone|browser)/' },
    to: { path: '^app/src/platform/(phone|browser)/' },
  },
  ...levelRules,
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    exclude: ['node_modules', '\\.test\\.tsx?$'],
    tsPreCompilationDeps: true,
  },
};
