import type { ResourceName } from './api/answer';
import type { ErrorName } from './api/errors';
import type { Params } from './api/resource';

export interface LoggedRequest {
  resource: ResourceName;
  url: string;
  params: Params;
  /** Names are in lower case. */
  headers: Record<string, string>;
  /** Null until it is answered, and for good if it never is. */
  status: number | null;
  /** The response's body in UTF-8, before any compression. */
  bytes: number;
}

/** What can go wrong between the app and Google. */
export type NetworkFault =
  /** `fetch` rejects. */
  | 'network'
  /** A Wi-Fi portal's page, with status 200. */
  | 'html'
  /** Half of the right body. */
  | 'cutOff'
  /** No answer until the caller aborts. */
  | 'hang'
  /** Headers, and then no body until the caller aborts. */
  | 'hangInBody';

export type Fault = ErrorName | NetworkFault;

/** Which calls are meant. Left out, it is any call. */
export type Match = ResourceName | ((request: LoggedRequest) => boolean);

export interface Hold {
  /** Resolves once the call has been made. */
  arrived: Promise<void>;
  release: () => void;
}

export interface Interceptions {
  failNext: (fault: Fault, match?: Match) => void;
  /** Fails every matching call, until the function that it gives is called. */
  failAll: (fault: Fault, match?: Match) => () => void;
  /** Keeps back the next matching call's answer, so that later ones overtake it. */
  holdNext: (match?: Match) => Hold;
}

interface Rule {
  match: Match | undefined;
  stays?: boolean;
  fault?: Fault;
  wait?: () => Promise<void>;
}

function deferred(): [Promise<void>, () => void] {
  let settle = (): void => {};
  const promise = new Promise<void>((resolve) => (settle = resolve));
  return [promise, settle];
}

export function createInterceptions(): Interceptions & {
  takeRule: (request: LoggedRequest) => Rule | undefined;
} {
  const rules = new Set<Rule>();
  return {
    failNext: (fault, match) => rules.add({ match, fault }),
    failAll(fault, match) {
      const rule = { match, fault, stays: true };
      rules.add(rule);
      return () => rules.delete(rule);
    },
    holdNext(match) {
      const [arrived, arrive] = deferred();
      const [released, release] = deferred();
      function wait(): Promise<void> {
        arrive();
        return released;
      }
      rules.add({ match, wait });
      return { arrived, release };
    },
    takeRule(request) {
      const rule = [...rules].find(({ match }) =>
        typeof match === 'function' ? match(request) : !match || match === request.resource,
      );
      if (rule && !rule.stays) rules.delete(rule);
      return rule;
    },
  };
}
