import type {balance as english} from '../en/balance';

export const balance: typeof english = {};
