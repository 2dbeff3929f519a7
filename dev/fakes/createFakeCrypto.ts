import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { CryptoService } from '../../src/services/crypto';

export function createFakeCrypto(): CryptoService {
  return {
    computeHmacHex: (key, message) => bytesToHex(hmac(sha256, key, message)),
  };
}
