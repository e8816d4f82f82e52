// Builds the release web entry, unless no input has changed, and serves it as a static host would.
import { createServer } from 'node:http';
import sirv from 'sirv';

import { buildRelease, isReleaseCurrent, RELEASE_FOLDER, runForRelease } from './build-release';

runForRelease('npm run generate');
if (!isReleaseCurrent()) buildRelease();

// Like `_redirects`, this answers any unknown path with the app, even one with a dot in it.
createServer(sirv(RELEASE_FOLDER, { single: true, ignores: false })).listen(
  Number(process.env.PORT),
  'localhost',
);
