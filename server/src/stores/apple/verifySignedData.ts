import 'reflect-metadata';

import { X509Certificate } from 'node:crypto';

import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { decodeProtectedHeader, jwtVerify, type JWTPayload } from 'jose';

/** Marks the certificate that signs App Store receipts. */
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
/** Marks the Apple Worldwide Developer Relations intermediate authority. */
const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return (
    new ParsedCertificate(certificate.toString()).getExtension(oid) !== null
  );
}

function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt(certificate: X509Certificate, timeMs: number): boolean {
  return (
    Date.parse(certificate.validFrom) <= timeMs &&
    timeMs <= Date.parse(certificate.validTo)
  );
}

/**
 * Returns the payload of a JWS that the App Store signed, or null for any other
 * text. The chain must lead to `root` and be valid at the payload's `signedDate`.
 */
export async function verifySignedData(
  jws: string,
  root: X509Certificate,
): Promise<JWTPayload | null> {
  try {
    const { x5c: chain } = decodeProtectedHeader(jws);
    if (chain?.length !== 3) {
      return null;
    }
    const [leaf, intermediate] = chain.map(
      encoded => new X509Certificate(Buffer.from(encoded, 'base64')),
    );
    const { payload } = await jwtVerify(jws, leaf.publicKey, {
      algorithms: ['ES256'],
    });
    const isTrusted =
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate) &&
      hasExtension(intermediate, INTERMEDIATE_AUTHORITY_OID) &&
      hasExtension(leaf, RECEIPT_SIGNING_OID) &&
      [leaf, intermediate, root].every(certificate =>
        isValidAt(certificate, Number(payload.signedDate)),
      );
    return isTrusted ? payload : null;
  } catch {
    // Malformed JWS, malformed certificate or wrong signature.
    return null;
  }
}
