import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { decodeFeatures, encodeFeatures } from '@akin/engine';
import { MODEL_DIRECTORY } from '@akin/engine-node';
import { buildSync } from 'esbuild';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../../.cache/dataset');
const ENGINE_SOURCE_DIRECTORY = path.dirname(require.resolve('@akin/engine'));

/** One function of the engine whose results are cached. */
export interface EngineStep {
  /** Relative to `engine/src`. */
  readonly modulePath: string;
  readonly functionName: string;
}

const stepVersions = new Map<string, string>();

/** Hashes the code that `step` reaches and the models that it names, so an edit invalidates only its dependants. */
export function getStepVersion({
  modulePath,
  functionName,
}: EngineStep): string {
  const cachedVersion = stepVersions.get(functionName);
  if (cachedVersion) {
    return cachedVersion;
  }
  const [{ text: code }] = buildSync({
    stdin: {
      contents: `export { ${functionName} } from './${modulePath}'`,
      resolveDir: ENGINE_SOURCE_DIRECTORY,
    },
    bundle: true,
    format: 'esm',
    minifyWhitespace: true,
    packages: 'external',
    write: false,
  }).outputFiles;
  const hash = createHash('sha256').update(code);
  readdirSync(MODEL_DIRECTORY)
    .filter(fileName => code.includes(`"${path.basename(fileName, '.onnx')}"`))
    .forEach(fileName =>
      hash.update(readFileSync(path.join(MODEL_DIRECTORY, fileName))),
    );
  const version = `${functionName}-${hash.digest('hex').slice(0, 12)}`;
  stepVersions.set(functionName, version);
  return version;
}

/** Returns the stored result of `step` for `key`, calling `computeValue` if there is none. */
export async function getOrCompute<Value extends object>(
  step: EngineStep,
  key: unknown,
  computeValue: () => Promise<Value>,
): Promise<Value> {
  const fileName = createHash('sha256')
    .update(JSON.stringify(key))
    .digest('hex');
  const filePath = path.join(CACHE_DIRECTORY, getStepVersion(step), fileName);
  if (existsSync(filePath)) {
    return decodeFeatures<Value>(await readFile(filePath));
  }
  const value = await computeValue();
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, encodeFeatures(value));
  await rename(temporaryPath, filePath);
  return value;
}
