import { X509Certificate } from 'node:crypto';

import { createAppleSigner } from '../../../../test/stores/appleSigner';
import { verifySignedData } from '../apple/verifySignedData';

const PAYLOAD = { productId: 'pack10' };

function verifyWithRoot(signer: { rootPem: string }, jws: string) {
  return verifySignedData(jws, new X509Certificate(signer.rootPem));
}

it('returns the payload of a JWS whose chain leads to the root', async () => {
  const signer = await createAppleSigner();

  expect(
    await verifyWithRoot(signer, await signer.signPayload(PAYLOAD)),
  ).toMatchObject(PAYLOAD);
});

it('accepts a certificate that has expired since it signed', async () => {
  const signer = await createAppleSigner({
    leaf: { notAfter: new Date('2022-01-01') },
  });
  const jws = await signer.signPayload({
    signedDate: Date.parse('2021-01-01'),
  });

  expect(await verifyWithRoot(signer, jws)).not.toBeNull();
});

it.each([
  [
    'a leaf without the receipt signing extension',
    { leaf: { oid: '1.2.3.4' } },
  ],
  [
    'a leaf that had expired when it signed',
    { leaf: { notAfter: new Date('2022-01-01') } },
  ],
  [
    'an intermediate without its extension',
    { intermediate: { oid: '1.2.3.4' } },
  ],
  [
    'an intermediate that is not an authority',
    { intermediate: { isAuthority: false } },
  ],
])('rejects %s', async (_description, overrides) => {
  const signer = await createAppleSigner(overrides);

  expect(
    await verifyWithRoot(signer, await signer.signPayload(PAYLOAD)),
  ).toBeNull();
});

it.each([1, 2, 3])(
  'rejects a chain whose first %i certificates have another root',
  async foreignCount => {
    const signer = await createAppleSigner();
    const foreignSigner = await createAppleSigner();
    const chain = [
      ...foreignSigner.chain.slice(0, foreignCount),
      ...signer.chain.slice(foreignCount),
    ];

    expect(
      await verifyWithRoot(
        signer,
        await foreignSigner.signPayload(PAYLOAD, chain),
      ),
    ).toBeNull();
  },
);

it('rejects a changed payload', async () => {
  const signer = await createAppleSigner();
  const [header, , signature] = (await signer.signPayload(PAYLOAD)).split('.');
  const [, otherPayload] = (
    await signer.signPayload({ productId: 'pack50' })
  ).split('.');

  expect(
    await verifyWithRoot(signer, `${header}.${otherPayload}.${signature}`),
  ).toBeNull();
});

it('rejects text that is not a JWS', async () => {
  expect(await verifyWithRoot(await createAppleSigner(), 'eyJ.a.b')).toBeNull();
});
