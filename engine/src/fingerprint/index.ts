export {
  createFingerprint,
  decodeFingerprint,
  FingerprintFormatError,
} from './fingerprint';
export {
  isSameRecording,
  rankRecordings,
  type Posting,
  type RecordingMatch,
} from './identifyRecording';
export { extractIndexLandmarks, type Landmark } from './landmarks';
