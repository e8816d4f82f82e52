import { URL as NodeURL } from 'node:url';

// On a phone `URL` is Expo's own, so the same cases run against that one too.
import './parse-input.test';
import './shared-text.test';

test("runs with Expo's URL", () => {
  expect(URL).not.toBe(NodeURL);
});
