const appConfig = require('@akin/app/metro.config');

// A debug build requests the index.js of Metro's project root.
module.exports = { ...appConfig, projectRoot: __dirname };
