const ENTRY_PATH = '/apps/mobile/index.tsx';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|bench)\/|\/test\/|\.test\.tsx?$/;

/** `modulePaths` are a source map's `sources`, which start at the repository's root. */
export function findBundleProblems(modulePaths: string[]): string[] {
  // If the paths had another form, the pattern would match none and the check would always pass.
  if (!modulePaths.includes(ENTRY_PATH)) return [`the source maps do not list ${ENTRY_PATH}`];
  return modulePaths
    .filter((modulePath) => !modulePath.includes('/node_modules/'))
    .filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath))
    .map((modulePath) => `${modulePath} is a development module`);
}

// These compile to bytecode and pass every test on Node, but Hermes may lack them at run time.
const MISSING_BUILT_IN_PATTERNS = [
  /\.toSorted\(/,
  /\b(Object|Map)\.groupBy\(/,
  /\bArray\.fromAsync\(/,
  /\bIntl\.(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)\(/,
  /\bcrypto\.(getRandomValues\(|randomUUID\(|subtle\.\w+)/,
];

/** Libraries whose matches the app never reaches. */
const REVIEWED_PATH_PREFIXES = [
  // Only for relative times, lists and locale weeks.
  '/node_modules/luxon/',
  // The phone passes its own `hashFunction`.
  '/node_modules/rxdb/dist/esm/plugins/utils/utils-hash.js',
];

export function findHermesProblems(modulePath: string, source: string): string[] {
  if (REVIEWED_PATH_PREFIXES.some((prefix) => modulePath.startsWith(prefix))) return [];
  return MISSING_BUILT_IN_PATTERNS.flatMap((pattern) => pattern.exec(source)?.[0] ?? []).map(
    (call) => `${modulePath} uses "${call}", which Hermes may lack`,
  );
}
