const { workerData } = require('piscina');

// Worker threads do not inherit the TypeScript loader of the main thread.
require('tsx/cjs');

const tasks = require(workerData.modulePath);

module.exports = ({ name, input }) => tasks[name](input);
