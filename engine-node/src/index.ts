export { analyseFile, type FileRejection } from './analyseFile';
export { exitWithError, resolveArgumentPath } from './commandLine';
export { decodeAudioFile, probeAudioFile } from './decodeAudioFile';
export { getInputArguments, runFfmpegProgram } from './ffmpeg';
export {
  createNodeInferenceRuntime,
  MODEL_DIRECTORY,
} from './nodeInferenceRuntime';
export { trackProgress } from './trackProgress';
export { CsvFormatError, readCsvFile, type CsvRow } from './readCsvFile';
export { createWorkerPool, type WorkerPool } from './workerPool';
