const { once } = require('node:events');

module.exports = async () => {
  globalThis.backendProcess.disconnect();
  await once(globalThis.backendProcess, 'exit');
};
