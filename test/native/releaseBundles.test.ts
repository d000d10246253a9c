import fs from 'node:fs';
import path from 'node:path';

import {
  APP_DIRECTORY,
  readText,
  REPOSITORY_ROOT,
  runNodeScript,
  runProgram,
  useTemporaryDirectory,
} from './appProject';

/** Metro compiles about 2,000 modules when its cache is empty. */
const BUILD_TIMEOUT_MS = 20 * 60_000;

const HERMESC_PATH = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

describe.each([
  {
    platform: 'android',
    modelPrefix: 'raw/_engine_models_',
    examplePrefix: 'raw/assets_examples_',
  },
  {
    platform: 'ios',
    modelPrefix: 'assets/_engine/models/',
    examplePrefix: 'assets/assets/examples/',
  },
])(
  'the $platform release bundle',
  ({ platform, modelPrefix, examplePrefix }) => {
    const outputDirectory = useTemporaryDirectory();
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    /** The modules in the bundle, relative to the repository root. */
    let modulePaths;

    /** Returns the files of `sourceDirectory` that are not among the assets. */
    function findMissingAssets(sourceDirectory, extension, assetPrefix) {
      const fileNames = fs
        .readdirSync(path.join(REPOSITORY_ROOT, sourceDirectory))
        .filter(fileName => fileName.endsWith(extension));
      expect(fileNames).not.toEqual([]);
      return fileNames.filter(
        fileName =>
          !fs.existsSync(path.join(outputDirectory, assetPrefix + fileName)),
      );
    }

    beforeAll(async () => {
      await runNodeScript('react-native/cli.js', [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${outputDirectory}`,
        '--max-workers=1',
      ]);
      const { sources } = JSON.parse(readText(`${bundlePath}.map`));
      modulePaths = sources.map(source =>
        path.relative(REPOSITORY_ROOT, path.resolve(APP_DIRECTORY, source)),
      );
    }, BUILD_TIMEOUT_MS);

    it('contains no module from dev/, test/ or a Node workspace', () => {
      const foreignPaths = modulePaths.filter(
        modulePath =>
          !/^(app|engine|protocol|node_modules)\//.test(modulePath) ||
          modulePath.includes('/__tests__/'),
      );

      expect(foreignPaths).toEqual([]);
    });

    it('contains the billing module of the store', () => {
      expect(modulePaths).toContain('app/src/native/specs/NativeBilling.ts');
    });

    it('has every model among its assets', () => {
      expect(findMissingAssets('engine/models', '.onnx', modelPrefix)).toEqual(
        [],
      );
    });

    it('has the example audio among its assets', () => {
      expect(
        findMissingAssets('app/assets/examples', '.mp3', examplePrefix),
      ).toEqual([]);
    });

    it(
      'compiles to Hermes bytecode',
      async () => {
        const bytecodePath = `${bundlePath}.hbc`;

        await runProgram(HERMESC_PATH, [
          '-emit-binary',
          '-O',
          '-w',
          `-out=${bytecodePath}`,
          bundlePath,
        ]);

        expect(fs.statSync(bytecodePath).size).toBeGreaterThan(0);
      },
      BUILD_TIMEOUT_MS,
    );
  },
);
