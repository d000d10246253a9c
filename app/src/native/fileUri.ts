const FILE_SCHEME = 'file://';

/** Converts an absolute path to a percent-encoded URI. */
export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Converts a percent-encoded URI to the plain path that react-native-fs needs. */
export function toFilePath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new TypeError(`uri must start with ${FILE_SCHEME}, received ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
