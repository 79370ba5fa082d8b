import { KeyObject } from 'node:crypto';

import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** A self-signed certificate for 127.0.0.1 and `hostNames`, with its key, in PEM. */
export async function createTlsCertificate(
  hostNames: readonly string[],
): Promise<{ cert: string; key: string }> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const names = hostNames.map((value) => ({ type: 'dns', value }) as const);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Fake Services',
    signingAlgorithm: ALGORITHM,
    keys,
    extensions: [
      new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }, ...names]),
    ],
  });
  return {
    cert: certificate.toString('pem'),
    key: String(KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' })),
  };
}
