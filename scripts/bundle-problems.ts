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
