import { base64urlnopad } from '@scure/base';
import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

/** The router decodes parameters twice, so anything holding free text travels as base64url. */
export function packParam(value: unknown): string {
  return base64urlnopad.encode(strToU8(JSON.stringify(value)));
}

/** Gives null for a parameter that is absent or was tampered with in the address bar. */
export function unpackParam<T>(schema: v.GenericSchema<unknown, T>, param: unknown): T | null {
  if (typeof param !== 'string') return null;
  try {
    return v.parse(schema, JSON.parse(strFromU8(base64urlnopad.decode(param))));
  } catch {
    return null;
  }
}
