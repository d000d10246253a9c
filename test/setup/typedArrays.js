const vm = require('node:vm');

// Native addons such as onnxruntime-node reject typed arrays from the Jest sandbox.
for (const name of [
  'Float32Array',
  'Int32Array',
  'Int16Array',
  'Int8Array',
  'Uint8Array',
]) {
  globalThis[name] = vm.runInThisContext(name);
}
