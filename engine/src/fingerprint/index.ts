export {
  createFingerprint,
  decodeFingerprint,
  FingerprintFormatError,
  MAX_FINGERPRINT_BYTES,
} from './fingerprint';
export {
  identifyRecording,
  rankRecordings,
  type Posting,
  type RecordingMatch,
} from './identifyRecording';
export { extractIndexLandmarks, type Landmark } from './landmarks';
