import 'reflect-metadata';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate({
  subject,
  isAuthority,
  oid,
  issuer,
  notAfter = new Date('2100-01-01'),
}) {
  const keys = await crypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve: 'P-256' },
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [
      new BasicConstraintsExtension(isAuthority, undefined, true),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { keys, certificate };
}

/** Generates a certificate chain shaped like Apple's, and signs payloads with it. */
export async function createAppleSigner(
  overrides: { leaf?: object; intermediate?: object } = {},
) {
  const root = await issueCertificate({
    subject: 'CN=Test Root',
    isAuthority: true,
  });
  const intermediate = await issueCertificate({
    subject: 'CN=Test Intermediate',
    isAuthority: true,
    oid: '1.2.840.113635.100.6.2.1',
    issuer: root,
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    subject: 'CN=Test Receipt Signing',
    isAuthority: false,
    oid: '1.2.840.113635.100.6.11.1',
    issuer: intermediate,
    ...overrides.leaf,
  });
  const chain = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );

  return {
    chain,
    rootPem: root.certificate.toString('pem'),
    signPayload: (payload: object, x5c = chain) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
