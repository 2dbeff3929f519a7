import { createHmac } from 'react-native-quick-crypto';
import type { CryptoService } from '../crypto';

export const nativeCrypto: CryptoService = {
  computeHmacHex: (key, message) =>
    createHmac('sha256', key).update(message).digest('hex'),
};
