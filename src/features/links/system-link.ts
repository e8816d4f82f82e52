import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { packParam } from '@/core/route-param';

/** What a phone hands to the app: an address that was opened, or text shared from another app. */
export const ArrivalSchema = v.union([
  v.object({ address: v.string() }),
  v.object({ text: v.string() }),
]);

/** A tap on the app's icon, a start from the development client, and the signal of a share. */
const NO_LINK = /^[\w+.-]+:\/*(?:$|expo-(?:development-client|sharing)(?:[/?]|$))/;

/**
 * The router would cut a name at `&` or `#` and drop the fragment, so it never sees a link itself:
 * it carries each one, sealed, to the screen that reads it.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  // On Android the router gives up on a launch link after 150 ms, and reports a plain launch.
  const address = initial && NO_LINK.test(path) ? (getLinkingURL() ?? path) : path;
  const arrival = NO_LINK.test(address) ? sharedText() : { address };
  // Not "/": a launch route would win over a link that comes while the agreement is showing.
  return arrival ? `/open?arrival=${packParam(arrival)}` : null;
}

/** Android keeps both for as long as the process lives, and would replay them at the next launch. */
export function forgetArrival(): void {
  clearInitialURL();
  if (Platform.OS === 'android') clearSharedPayloads();
}

/** Unresolved payloads only: resolving one fetches its address. */
function sharedText(): { text: string } | undefined {
  const [payload] = Platform.OS === 'android' ? getSharedPayloads() : [];
  return payload && { text: payload.value };
}
