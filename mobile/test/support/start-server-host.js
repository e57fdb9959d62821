const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Jest resolves packages as a phone does, which the server's cannot stand, so it runs apart. */
module.exports = async function startServerHost({ rootDir }) {
  const host = fork('dev/testing/server-host.ts', {
    cwd: path.join(rootDir, '..'),
    execArgv: [...process.execArgv, '--import', 'tsx'],
  });
  [process.env.SERVER_HOST_URL] = await once(host, 'message');
  // The host ends itself when Jest has gone.
  host.unref();
  host.channel.unref();
};
