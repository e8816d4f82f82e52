import { parseAddress, type ParsedInput } from '@/core/links/parse-input';

/** Reads a browser's address bar itself, since the router decodes parameters twice. */
export function readPageLink(): ParsedInput {
  return parseAddress(window.location.href, window.location.origin);
}
