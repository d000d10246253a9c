import { Encoder } from 'cbor-x';

/** CBOR (RFC 8949) stores typed arrays as raw bytes (RFC 8746). */
const codec = new Encoder({
  useRecords: false,
  tagUint8Array: true,
  copyBuffers: true,
});

/** Encodes `TrackFeatures`, or any part of them. */
export function encodeFeatures(features: object): Uint8Array {
  // The encoder returns a view of a buffer that it shares between calls.
  return new Uint8Array(codec.encode(features));
}

/** Decodes bytes from `encodeFeatures` of the same `FEATURE_VERSION`. Throws if they are truncated. */
export function decodeFeatures<Features extends object>(
  bytes: Uint8Array,
): Features {
  return codec.decode(bytes) as Features;
}
