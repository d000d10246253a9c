const path = require('node:path');

const appConfig = require('@akin/app/metro.config');

module.exports = {
  ...appConfig,
  // A debug build requests the index.js of Metro's project root.
  projectRoot: __dirname,
  watchFolders: [...appConfig.watchFolders, path.resolve(__dirname, '..')],
};
