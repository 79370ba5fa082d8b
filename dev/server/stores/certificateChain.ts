import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

/** The marker extensions that Apple's verifier requires of the intermediate and of the leaf. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

interface IssuedCertificate {
  subject: string;
  privateKey: CryptoKey;
  derBase64: string;
}

export type CertificateChain = Record<'leaf' | 'intermediate' | 'root', IssuedCertificate>;

/** Without `issuer`, the certificate is self-signed. */
async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: IssuedCertificate,
): Promise<IssuedCertificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { subject, privateKey, derBase64: certificate.toString('base64') };
}

/** A chain with the structure of the one that signs App Store transactions, under a new root. */
export async function createCertificateChain(): Promise<CertificateChain> {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Fake Root', [authority]);
  const intermediate = await issueCertificate(
    'CN=Fake Intermediate',
    [authority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Fake App Store',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  return { leaf, intermediate, root };
}
