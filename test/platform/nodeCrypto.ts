import {Buffer} from 'node:buffer';
import {createCipheriv, createDecipheriv, createHash, pbkdf2, randomBytes} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import {createCrypto} from '../../src/platform/createCrypto';
import type {Crypto} from '../../src/platform/types';

async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

export function createNodeCrypto(): Crypto {
  return createCrypto<Buffer>(
    {Buffer, randomBytes, createCipheriv, createDecipheriv, pbkdf2},
    hashFile,
  );
}
