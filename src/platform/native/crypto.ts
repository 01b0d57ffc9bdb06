import {hash} from '@dr.pogodin/react-native-fs';
import QuickCrypto, {type Buffer} from 'react-native-quick-crypto';
import {createCrypto} from '../createCrypto';
import type {Crypto} from '../types';

export const crypto: Crypto = createCrypto<Buffer>(QuickCrypto, path => hash(path, 'sha256'));
