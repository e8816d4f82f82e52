import { badRequest } from './errors';

/** The fields to keep. An empty mask keeps the whole value. */
export type Mask = Map<string, Mask>;

const invalid = (selection: string): Error =>
  badRequest('invalidParameter', `Invalid field selection ${selection}`);

/** Reads Google's `fields` syntax: `a,b/c,d(e,f/*)`. */
export function parseMask(fields: string): Mask {
  const tokens: string[] = fields.match(/\w+|\S/g) ?? [];
  const take = (token: string): boolean => tokens[0] === token && tokens.shift() !== undefined;

  function readField(parent: Mask): void {
    if (take('*')) return;
    const name = tokens.shift() ?? '';
    if (!/^\w+$/.test(name)) throw invalid(fields);
    const mask: Mask = parent.get(name) ?? new Map();
    parent.set(name, mask);
    if (take('/')) return readField(mask);
    if (!take('(')) return;
    readList(mask);
    if (!take(')')) throw invalid(fields);
  }

  function readList(parent: Mask): void {
    do readField(parent);
    while (take(','));
  }

  const root: Mask = new Map();
  readList(root);
  if (tokens.length > 0) throw invalid(fields);
  return root;
}

/** Google refuses a mask that names a field which the resource doesn't have. */
export function checkMask(mask: Mask, known: Mask): void {
  for (const [name, inner] of mask) {
    const knownInner = known.get(name);
    if (!knownInner) throw invalid(name);
    checkMask(inner, knownInner);
  }
}

export function applyMask(value: unknown, mask: Mask): unknown {
  if (mask.size === 0 || typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => applyMask(item, mask));
  const kept: Record<string, unknown> = {};
  for (const [name, inner] of Object.entries(value)) {
    const innerMask = mask.get(name);
    if (innerMask) kept[name] = applyMask(inner, innerMask);
  }
  return kept;
}
