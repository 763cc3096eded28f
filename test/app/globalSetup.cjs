const { fork } = require('node:child_process');

/** Starts the real server with the demo school, in a process that Jest does not transform. */
module.exports = async () => {
  const backend = fork(require.resolve('./backendProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const details = await new Promise((resolve, reject) => {
    backend.once('message', resolve);
    backend.once('exit', (code) => reject(new Error(`The backend process exited with code ${code}`)));
  });
  process.env.TEST_BACKEND = JSON.stringify(details);
  globalThis.backendProcess = backend;
};
