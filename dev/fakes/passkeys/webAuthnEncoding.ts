import { encodeCBOR, type CBORType } from '@levischuck/tiny-cbor';
import { dropWhile } from 'es-toolkit';

export const COSE_ALGORITHM_ES256 = -7;
const P256_FIELD_BYTES = 32;
const FLAGS_USER_PRESENT_AND_VERIFIED = 0x05;
const FLAG_ATTESTED_CREDENTIAL = 0x40;
const SIGNATURE_COUNTER_BYTES = 4;
const AAGUID_BYTES = 16;
const DER_INTEGER_TAG = 0x02;
const DER_SEQUENCE_TAG = 0x30;

export function encodeBase64Url(bytes: Iterable<number>): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

export async function computeSha256(text: string): Promise<Uint8Array> {
  return new Uint8Array(
    await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text)),
  );
}

/** Encodes `credentialId` (under 256 bytes) and `publicKey` as attested credential data. */
export async function encodeAttestedCredential(
  credentialId: Uint8Array,
  publicKey: CryptoKey,
) {
  const point = new Uint8Array(
    await crypto.subtle.exportKey('raw', publicKey),
  ).slice(1);
  const coseKey = new Map<number, CBORType>([
    [1, 2], // kty: EC2
    [3, COSE_ALGORITHM_ES256], // alg
    [-1, 1], // crv: P-256
    [-2, point.slice(0, P256_FIELD_BYTES)], // x
    [-3, point.slice(P256_FIELD_BYTES)], // y
  ]);
  return [
    ...new Uint8Array(AAGUID_BYTES),
    ...[0, credentialId.length],
    ...credentialId,
    ...encodeCBOR(coseKey),
  ];
}

/** The signature counter is always 0, as it is for passkeys that sync between devices. */
export async function encodeAuthenticatorData(
  rpId: string,
  attestedCredential: number[] = [],
) {
  const attestedFlag =
    attestedCredential.length > 0 ? FLAG_ATTESTED_CREDENTIAL : 0;
  return Uint8Array.from([
    ...(await computeSha256(rpId)),
    FLAGS_USER_PRESENT_AND_VERIFIED + attestedFlag,
    ...new Uint8Array(SIGNATURE_COUNTER_BYTES),
    ...attestedCredential,
  ]);
}

export function encodeAttestationObject(
  authenticatorData: Uint8Array,
): Uint8Array {
  return encodeCBOR(
    new Map<string, CBORType>([
      ['fmt', 'none'],
      ['attStmt', new Map()],
      ['authData', authenticatorData],
    ]),
  );
}

function encodeDerInteger(unsignedBytes: Uint8Array): number[] {
  const significantBytes = dropWhile([...unsignedBytes], byte => byte === 0);
  const [firstByte = 0] = significantBytes;
  const signedBytes =
    firstByte >= 0x80 ? [0, ...significantBytes] : significantBytes;
  return [DER_INTEGER_TAG, signedBytes.length, ...signedBytes];
}

/** Converts WebCrypto's concatenated `r` and `s` to the DER sequence that WebAuthn requires. */
export function encodeDerSignature(rawSignature: Uint8Array): number[] {
  const content = [
    ...encodeDerInteger(rawSignature.slice(0, P256_FIELD_BYTES)),
    ...encodeDerInteger(rawSignature.slice(P256_FIELD_BYTES)),
  ];
  return [DER_SEQUENCE_TAG, content.length, ...content];
}
