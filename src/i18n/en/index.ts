import {admin} from './admin';
import {auth} from './auth';
import {backup} from './backup';
import {balance} from './balance';
import {cards} from './cards';
import {cashier} from './cashier';
import {common} from './common';
import {dashboard} from './dashboard';
import {documents} from './documents';
import {errors} from './errors';
import {history} from './history';
import {payment} from './payment';
import {products} from './products';
import {receipt} from './receipt';
import {reports} from './reports';
import {restore} from './restore';
import {scanner} from './scanner';
import {settings} from './settings';
import {setup} from './setup';
import {stock} from './stock';
import {students} from './students';
import {validation} from './validation';

export const en = {
  admin,
  auth,
  backup,
  balance,
  cards,
  cashier,
  common,
  dashboard,
  documents,
  errors,
  history,
  payment,
  products,
  receipt,
  reports,
  restore,
  scanner,
  settings,
  setup,
  stock,
  students,
  validation,
};
