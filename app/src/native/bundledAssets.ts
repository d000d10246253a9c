const models = require.context('../../../engine/models', false, /\.onnx$/);
const examples = require.context('../../assets/examples', false, /\.mp3$/);

export interface BundledAsset {
  /** Index in Metro's asset registry. */
  readonly id: number;
  readonly extension: string;
}

export function getModelAsset(modelName: string): BundledAsset {
  return { id: models(`./${modelName}.onnx`), extension: 'onnx' };
}

export function getExampleAsset(exampleName: string): BundledAsset {
  return { id: examples(`./${exampleName}.mp3`), extension: 'mp3' };
}
