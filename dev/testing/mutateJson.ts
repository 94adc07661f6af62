import fc from 'fast-check';

type Path = string[];

const REPLACEMENT_VALUES = [undefined, null, '', 'N/A', '\u0000', '1e999', '-1', -1, 1e308, true, [], {}, [[]]];

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function listPaths(value: unknown): Path[] {
  const entries = isContainer(value) ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map(path => [key, ...path]))];
}

function replaceAtPath(value: unknown, [key, ...remainingKeys]: Path, replacement: unknown): unknown {
  if (key === undefined) {
    return replacement;
  }
  if (!isContainer(value) || !Object.hasOwn(value, key)) {
    return value;
  }
  return Object.assign(structuredClone(value), {[key]: replaceAtPath(value[key], remainingKeys, replacement)});
}

/** Generates copies of the JSON value `document` in which one to three nodes are removed or replaced. */
export function generateMutatedJson(document: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.oneof(fc.constantFrom<unknown>(...REPLACEMENT_VALUES), fc.jsonValue({maxDepth: 2}));
  const mutation = fc.tuple(fc.constantFrom(...listPaths(document)), replacement);
  return fc
    .array(mutation, {minLength: 1, maxLength: 3})
    .map(mutations => mutations.reduce((result, [path, value]) => replaceAtPath(result, path, value), document));
}
