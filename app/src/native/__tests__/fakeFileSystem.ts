// An in-memory @dr.pogodin/react-native-fs. Where Android and iOS differ, each
// function rejects in every case in which either platform does.
import { createHash } from 'node:crypto';
import { basename, dirname } from 'node:path/posix';

export const DocumentDirectoryPath = '/App Data/Documents';
export const CachesDirectoryPath = '/App Data/Caches';

export const disk = {
  files: new Map(),
  /** Maps each directory to its `mkdir` options. */
  directories: new Map(),
  isFull: false,
};

export function resetDisk() {
  disk.files.clear();
  disk.directories = new Map([
    [DocumentDirectoryPath, {}],
    [CachesDirectoryPath, {}],
  ]);
  disk.isFull = false;
}

function listPaths() {
  return [...disk.files.keys(), ...disk.directories.keys()];
}

function assertExists(path) {
  if (!listPaths().includes(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

function getContent(path) {
  assertExists(path);
  return disk.files.get(path);
}

export async function exists(path) {
  return listPaths().includes(path);
}

export async function getFSInfo() {
  return { freeSpace: disk.isFull ? 4096 : 10e9 };
}

export async function stat(path) {
  return { size: getContent(path).length };
}

export async function hash(path, algorithm) {
  return createHash(algorithm).update(getContent(path)).digest('hex');
}

export async function mkdir(path, options) {
  if (!disk.directories.has(dirname(path))) {
    await mkdir(dirname(path), {});
  }
  disk.directories.set(path, options);
}

export async function readFile(path, encoding) {
  return getContent(path).toString(encoding);
}

export async function read(path, length, position, encoding) {
  const content = getContent(path);
  if (position >= content.length) {
    throw new Error('Android reads -1 bytes at the end of a file');
  }
  return content.subarray(position, position + length).toString(encoding);
}

export async function writeFile(path, content, encoding) {
  assertExists(dirname(path));
  if (disk.isFull) {
    disk.files.set(path, Buffer.alloc(0));
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  disk.files.set(path, Buffer.from(content, encoding));
}

export async function copyFile(sourcePath, path) {
  assertExists(dirname(path));
  if (disk.files.has(path)) {
    throw new Error('NSCocoaErrorDomain:516');
  }
  disk.files.set(path, getContent(sourcePath));
}

export async function moveFile(sourcePath, path) {
  await copyFile(sourcePath, path);
  disk.files.delete(sourcePath);
}

/** Android raw resources are the files in `/res/raw`. */
export async function copyFileRes(fileName, path) {
  await copyFile(`/res/raw/${fileName}`, path);
}

/** Serves the file whose path is `fromUrl`. An HTTP error does not reject. */
export function downloadFile({ fromUrl, toFile }) {
  const promise = copyFile(fromUrl, toFile).then(
    () => ({ statusCode: 200 }),
    () => ({ statusCode: 404 }),
  );
  return { jobId: 1, promise };
}

export async function unlink(path) {
  assertExists(path);
  for (const entryPath of listPaths()) {
    if (`${entryPath}/`.startsWith(`${path}/`)) {
      disk.files.delete(entryPath);
      disk.directories.delete(entryPath);
    }
  }
}

export async function readDir(path) {
  assertExists(path);
  return listPaths()
    .filter(entryPath => dirname(entryPath) === path)
    .map(entryPath => ({
      name: basename(entryPath),
      isFile: () => disk.files.has(entryPath),
    }));
}

export async function readdir(path) {
  return (await readDir(path)).map(entry => entry.name);
}
