/** From the lowest layer to the highest. A feature imports only features listed before it. */
const FEATURE_ORDER = [
  'preferences',
  'scheduling',
  'prayer',
  'tones',
  'reminders',
  'diagnostics',
  'widget',
  'units',
  'currency',
  'metals',
  'zakat',
  'vehicles',
  'water',
  'habits',
  'codes',
  'archives',
  'files',
  'cleaner',
  'installed-apps',
  'device-info',
  'backup',
  'settings',
  'tools',
];

const TEST_FILES = '\\.test\\.tsx?$';
const ENTRY_POINTS = '^(dev/)?index\\.(android|ios)\\.ts$';
const REACT_PACKAGES = '^node_modules/(react|react-native|react-i18next|expo-router)/';
const DEVICE_PACKAGES =
  '^node_modules/(expo-(?!router/|status-bar/)|@expo/ui|@react-native-community/|react-native-(mmkv|localize|notify-kit)/|ofetch/)';

function forbid(name, from, to) {
  const pathNot = [TEST_FILES, ...(from.pathNot ?? [])];
  return { name, severity: 'error', from: { ...from, pathNot }, to };
}

const featureOrderRules = FEATURE_ORDER.slice(0, -1).map((feature, index) =>
  forbid(
    'feature-imports-only-earlier-features',
    { path: `^src/features/${feature}/` },
    { path: `^src/features/(${FEATURE_ORDER.slice(index + 1).join('|')})/` },
  ),
);

module.exports = {
  forbidden: [
    ...featureOrderRules,
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'domain-and-lib-are-pure',
      { path: '^src/(lib|features/[^/]+/domain)/' },
      {
        path: [
          REACT_PACKAGES,
          '^src/(ports|adapters|storage|ui|i18n)/',
          '/(services|hooks|components|screens)/.*\\.tsx?$',
        ],
      },
    ),
    forbid(
      'services-import-no-react',
      { path: '^src/features/[^/]+/services/' },
      { path: [REACT_PACKAGES, '^src/ui/'] },
    ),
    forbid(
      'features-meet-at-index',
      { path: '^src/features/([^/]+)/' },
      {
        path: '^src/features/',
        pathNot: ['^src/features/$1/', '^src/features/[^/]+/index\\.ts$', '/components/shared/'],
      },
    ),
    forbid(
      'feature-index-loads-no-screen',
      { path: '^src/features/[^/]+/index\\.ts$' },
      { path: ['/(screens|components)/.*\\.tsx$', '^src/ui/index\\.ts$'], reachable: true },
    ),
    forbid(
      'features-import-no-bootstrap',
      { path: '^src/features/' },
      { path: '^src/(bootstrap|app)/' },
    ),
    forbid(
      'only-entry-points-import-adapters',
      { pathNot: [ENTRY_POINTS, '^src/adapters/', '^(test|bench)/'] },
      { path: '^src/adapters/' },
    ),
    forbid(
      'only-adapters-import-devices',
      { path: '^src/', pathNot: ['^src/adapters/'] },
      { path: [DEVICE_PACKAGES, '^modules/'] },
    ),
    forbid(
      'shared-code-imports-no-feature',
      { path: '^src/(ports|storage|lib|ui|i18n)/' },
      { path: '^src/(features|bootstrap|app)/' },
    ),
    forbid(
      'source-imports-no-tooling',
      { path: '^(src/|index\\.)' },
      { path: '^(dev|test|bench|scripts|server)/' },
    ),
    forbid(
      'server-imports-only-contract',
      { path: '^(server|contract)/' },
      { path: '^(src|dev|modules)/' },
    ),
    {
      name: 'routes-hold-no-tests',
      severity: 'error',
      from: { path: `^src/app/.*${TEST_FILES}` },
      to: {},
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(android|ios|dist|build|test-results)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
