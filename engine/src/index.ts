export {
  AnalysisCancelledError,
  createAnalysisContext,
} from './inference/analysisContext';
export type {
  AnalysisContext,
  AnalysisOptions,
} from './inference/analysisContext';
export * from './inference/inferenceRuntime';
export { clamp } from './math/statistics';
export {
  compareFeatures,
  type ComparisonOptions,
} from './pipeline/compareFeatures';
export {
  extractFeatures,
  type ExtractionOptions,
} from './pipeline/extractFeatures';
export { decodeFeatures, encodeFeatures } from './pipeline/featureCodec';
export { ANALYSIS_STAGES, type AnalysisStage } from './pipeline/stages';
export {
  FEATURE_VERSION,
  getTrackProfile,
  type TrackFeatures,
} from './pipeline/trackFeatures';
export * from './result/constants';
export * from './result/schemas';
export { DIMENSION_WEIGHTS, getBand } from './result/score';
export { inspectAudio, type AudioOverview } from './signal/inspectAudio';
export { SAMPLE_RATE_HZ, type DecodedAudio } from './signal/signal';
export * from './signal/trackError';
export * from './summary/format';
export { DISCLAIMER } from './summary/writeSummary';
export * from './summary/formatReport';
export { listSummaryPassages } from './summary/passageSentences';
