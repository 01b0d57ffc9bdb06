import {CARD_PREFIX} from '../models/cards';
import type {Crypto} from './types';

const CARD_ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const PBKDF2_ITERATION_COUNT = 100_000;
const PASSWORD_HASH_BYTE_COUNT = 32;

type Encoding = 'hex' | 'utf8' | 'base64url';

interface ByteBuffer<Bytes> {
  readonly length: number;
  slice(start: number, end?: number): Bytes;
  toString(encoding: Encoding): string;
}

interface Cipher<Bytes> {
  update(data: Bytes): Bytes;
  final(): Bytes;
}

/** The part of Node's crypto API that both `node:crypto` and react-native-quick-crypto provide. */
export interface CryptoModule<Bytes> {
  Buffer: {from(text: string, encoding: Encoding): Bytes; concat(parts: Bytes[]): Bytes};
  randomBytes(byteCount: number): Bytes;
  createCipheriv(
    algorithm: typeof CARD_ALGORITHM,
    key: Bytes,
    nonce: Bytes,
  ): Cipher<Bytes> & {getAuthTag(): Bytes};
  createDecipheriv(
    algorithm: typeof CARD_ALGORITHM,
    key: Bytes,
    nonce: Bytes,
  ): Cipher<Bytes> & {setAuthTag(tag: Bytes): unknown};
  pbkdf2(
    password: Bytes,
    salt: Bytes,
    iterationCount: number,
    byteCount: number,
    digest: 'sha256',
    callback: (error: Error | null, derivedKey?: Bytes) => void,
  ): void;
}

export function createCrypto<Bytes extends ByteBuffer<Bytes>>(
  module: CryptoModule<Bytes>,
  sha256: Crypto['sha256'],
): Crypto {
  const {Buffer} = module;

  async function encryptCard(json: string, keyHex: string): Promise<string> {
    const nonce = module.randomBytes(NONCE_BYTE_COUNT);
    const cipher = module.createCipheriv(CARD_ALGORITHM, Buffer.from(keyHex, 'hex'), nonce);
    const ciphertext = Buffer.concat([cipher.update(Buffer.from(json, 'utf8')), cipher.final()]);
    const bytes = Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]);
    return CARD_PREFIX + bytes.toString('base64url');
  }

  async function decryptCard(payload: string, keyHex: string): Promise<string | null> {
    try {
      const bytes = Buffer.from(payload.slice(CARD_PREFIX.length), 'base64url');
      // The decoder ignores invalid characters and the last character's unused bits.
      if (CARD_PREFIX + bytes.toString('base64url') !== payload) {
        return null;
      }
      // The native cipher accepts truncated tags, which would weaken authentication.
      if (bytes.length <= NONCE_BYTE_COUNT + TAG_BYTE_COUNT) {
        return null;
      }
      const tagIndex = bytes.length - TAG_BYTE_COUNT;
      const nonce = bytes.slice(0, NONCE_BYTE_COUNT);
      const decipher = module.createDecipheriv(CARD_ALGORITHM, Buffer.from(keyHex, 'hex'), nonce);
      decipher.setAuthTag(bytes.slice(tagIndex));
      const plaintext = decipher.update(bytes.slice(NONCE_BYTE_COUNT, tagIndex));
      return Buffer.concat([plaintext, decipher.final()]).toString('utf8');
    } catch {
      // final() throws when authentication fails.
      return null;
    }
  }

  function hashPassword(password: string, saltHex: string): Promise<string> {
    return new Promise((resolve, reject) => {
      module.pbkdf2(
        Buffer.from(password, 'utf8'),
        Buffer.from(saltHex, 'hex'),
        PBKDF2_ITERATION_COUNT,
        PASSWORD_HASH_BYTE_COUNT,
        'sha256',
        (error, derivedKey) => (derivedKey ? resolve(derivedKey.toString('hex')) : reject(error)),
      );
    });
  }

  async function generateRandomHex(byteCount: number): Promise<string> {
    return module.randomBytes(byteCount).toString('hex');
  }

  return {encryptCard, decryptCard, hashPassword, sha256, generateRandomHex};
}
