const path = require('node:path');
const { buildSync } = require('esbuild');

// Deployment uploads only this directory, so src/domain and its libraries are inlined.
buildSync({
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(__dirname, 'lib/index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  banner: {
    // The emulator's discovery process does not inherit METADATA_SERVER_DETECTION.
    js: '"use strict"; if (process.env.FUNCTIONS_EMULATOR === "true") process.env.METADATA_SERVER_DETECTION ??= "none";',
  },
});
