import 'reflect-metadata';
import { webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const DER_NULL = new Uint8Array([5, 0]);
const DAY_MS = 86_400_000;

async function createCertificate(
  subject: string,
  extensions: x509.Extension[],
  issuer?: { subject: string; privateKey: webcrypto.CryptoKey },
) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + DAY_MS),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    extensions,
  });
  return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
}

/** Creates a certificate chain shaped like the App Store's, and signs transactions with it. */
export async function createAppStoreSigner({ leafOid = LEAF_OID } = {}) {
  const authority = new x509.BasicConstraintsExtension(true, undefined, true);
  const root = await createCertificate('CN=Test Root', [authority]);
  const intermediate = await createCertificate(
    'CN=Test Intermediate',
    [authority, new x509.Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Test Leaf',
    [new x509.Extension(leafOid, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signTransaction: (transaction: object) =>
      new CompactSign(Buffer.from(JSON.stringify(transaction)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
