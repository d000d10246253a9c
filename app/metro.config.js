const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const defaultConfig = getDefaultConfig(__dirname);

/**
 * Metro addresses an asset outside the project root as `/assets/../engine/…`,
 * which HTTP clients normalise to `/engine/…`. Maps that back to the asset.
 */
function rewriteRequestUrl(requestUrl) {
  const { pathname, searchParams } = new URL(requestUrl, 'http://localhost');
  if (!searchParams.has('hash') || pathname.startsWith('/assets')) {
    return requestUrl;
  }
  const assetPath = path.join(repositoryRoot, decodeURIComponent(pathname));
  searchParams.set('unstable_path', assetPath);
  return `/assets?${searchParams}`;
}

module.exports = mergeConfig(defaultConfig, {
  watchFolders: ['app', 'engine', 'protocol', 'node_modules'].map(directory =>
    path.join(repositoryRoot, directory),
  ),
  resolver: { assetExts: [...defaultConfig.resolver.assetExts, 'onnx'] },
  transformer: { unstable_allowRequireContext: true },
  server: { rewriteRequestUrl },
});
