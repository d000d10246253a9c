import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'app');

/** Reads a text file whose path is absolute, or relative to app/. */
export function readText(filePath) {
  return fs.readFileSync(path.resolve(APP_DIRECTORY, filePath), 'utf8');
}

/** Returns the first group of each match. Throws if there is none, so that no test passes on an empty list. */
export function extractMatches(text, pattern) {
  const matches = [...text.matchAll(pattern)].map(match => match[1]);
  if (matches.length === 0) {
    throw new Error(`pattern ${pattern} has no match`);
  }
  return matches;
}

/** Runs a program in app/, and returns its standard output. */
export async function runProgram(programPath, args) {
  const { stdout } = await promisify(execFile)(programPath, args, {
    cwd: APP_DIRECTORY,
    // Babel plugins change their output under the variables that Jest sets.
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export function runNodeScript(moduleName, args) {
  return runProgram(process.execPath, [require.resolve(moduleName), ...args]);
}

/** Returns the path of a directory that exists for the tests of the current block. */
export function useTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'akin-native-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
