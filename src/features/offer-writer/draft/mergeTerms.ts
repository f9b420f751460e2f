import { isEqual } from 'es-toolkit';

function isGroup(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Three-way merge: a value that `local` changed from `base` stays, and every other comes from `remote`.
 * A list, such as the buyers, counts as one value.
 */
export function mergeTerms<Terms>(base: Terms, local: Terms, remote: Terms): Terms;
export function mergeTerms(base: unknown, local: unknown, remote: unknown): unknown {
  if (!isGroup(base) || !isGroup(local) || !isGroup(remote)) return isEqual(base, local) ? remote : local;
  return Object.fromEntries(
    Object.keys({ ...remote, ...local })
      .map((key): [string, unknown] => [key, mergeTerms(base[key], local[key], remote[key])])
      .filter(([, value]) => value !== undefined),
  );
}
