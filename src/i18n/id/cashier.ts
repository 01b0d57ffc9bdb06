import type {cashier as english} from '../en/cashier';

export const cashier: typeof english = {};
