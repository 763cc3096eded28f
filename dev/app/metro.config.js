const { createMetroConfig } = require('@attendance/app/createMetroConfig');

module.exports = createMetroConfig(__dirname);
