const MAX_BUNDLE_BYTES = 6_000_000;
const PRODUCTION_ENTRY_PATH = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|server)\//;

export interface Bundle {
  byteCount: number;
  /** The `sources` of the bundle's source map: paths from the repository root, with a leading slash. */
  sourcePaths: string[];
}

/** Returns one message for each reason why `bundle` must not be released. */
export function listBundleViolations({byteCount, sourcePaths}: Bundle): string[] {
  const violations = sourcePaths.filter(path => FORBIDDEN_SOURCE_PATTERN.test(path)).map(path => `contains ${path}`);
  // Also detects a change of the path format, after which FORBIDDEN_SOURCE_PATTERN would match nothing.
  if (!sourcePaths.includes(PRODUCTION_ENTRY_PATH)) {
    violations.push(`does not contain ${PRODUCTION_ENTRY_PATH}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`has ${byteCount} bytes; expected at most ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
