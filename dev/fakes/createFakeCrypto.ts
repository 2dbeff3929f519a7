import type { CryptoService } from '../../src/services/crypto';

export function createFakeCrypto(): CryptoService {
  return {
    computeHmacHex: (key, message) => {
      require('node-forge/lib/sha256');
      const hmac = require('node-forge/lib/hmac').create();
      hmac.start('sha256', key);
      hmac.update(message);
      return hmac.digest().toHex();
    },
  };
}
