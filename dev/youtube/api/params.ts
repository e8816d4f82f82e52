import { badRequest } from './errors';
import type { Params, Resource } from './resource';

export const ANY_TEXT = /^/;
export const UP_TO_50 = /^([1-4]?\d|50)$/;

const COMMON = { key: ANY_TEXT, part: ANY_TEXT, fields: ANY_TEXT, prettyPrint: /^(true|false)$/ };

/** Stricter than Google, which ignores a misspelt parameter and so hides the mistake. */
export function checkParams(params: Params, resource: Resource): void {
  const known = new Map(Object.entries({ ...COMMON, ...resource.params }));
  for (const [name, value = ''] of Object.entries(params)) {
    if (!known.get(name)?.test(value)) {
      throw badRequest('invalidParameter', `Invalid value '${value}' for parameter '${name}'.`);
    }
  }
}

export function readParts({ part }: Params, resource: Resource): string[] {
  if (!part) throw badRequest('required', 'Required parameter: part');
  const parts = part.split(',').map((name) => name.trim());
  const unknown = parts.find((name) => !Object.keys(resource.parts).includes(name));
  if (unknown !== undefined) throw badRequest('unknownPart', `'${unknown}'`);
  return parts;
}

export function readIds({ id }: Params): string[] {
  if (id === undefined) throw badRequest('missingRequiredParameter', 'No filter selected.');
  const ids = id.split(',');
  if (ids.length > 50) throw badRequest('invalidFilters', 'The request has more than 50 ids.');
  return [...new Set(ids)];
}
