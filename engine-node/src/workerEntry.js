const { workerData } = require('piscina');

// Worker threads do not inherit the TypeScript loader of the main thread.
require('tsx/cjs');

// Ending a thread while it loads ONNX Runtime aborts the process. The module
// therefore loads within a task, for which closing the pool waits.
module.exports = ({ name, input }) =>
  require(workerData.modulePath)[name](input);
