export interface CryptoService {
  /** Returns the lowercase hexadecimal HMAC-SHA256 of `message` under `key`, both as UTF-8. */
  computeHmacHex: (key: string, message: string) => string;
}
