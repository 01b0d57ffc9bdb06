import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {adjustmentFormSchema, topUpFormSchema} from './balance';
import {newPasswordFormSchema, passwordChangeFormSchema} from './password';
import {productFormSchema} from './product';
import {lowStockFormSchema, schoolProfileSchema} from './school';
import {stockMovementFormSchema} from './stock';
import {studentFormSchema} from './student';

const NEW_PASSWORD = {password: DEMO_PASSWORD, confirmation: DEMO_PASSWORD};

/** Each form's schema with valid values. */
const FORMS = {
  school: [schoolProfileSchema, {name: 'Al-Hikmah', logo: null}],
  newPassword: [newPasswordFormSchema, NEW_PASSWORD],
  lowStock: [lowStockFormSchema, {lowStockDefault: '5'}],
  passwordChange: [passwordChangeFormSchema, {...NEW_PASSWORD, currentPassword: OTHER_PASSWORD}],
  product: [
    productFormSchema,
    {name: 'Teh', price: '4000', barcode: '', photo: null, lowStockThreshold: '', active: true},
  ],
  stock: [stockMovementFormSchema, {direction: 'in', qty: '10', note: ''}],
  student: [studentFormSchema, {studentNo: '001', name: 'Hasan', className: '', active: true}],
  topUp: [topUpFormSchema, {amount: '20000', note: ''}],
  adjustment: [adjustmentFormSchema, {direction: 'add', amount: '500', note: 'Correction'}],
};

function parseForm(form, values) {
  const [schema, validValues] = FORMS[form];
  return schema.safeParse({...validValues, ...values});
}

it.each([
  ['school', {name: ' Darul \n Ulum\u200b '}, {name: 'Darul Ulum'}],
  ['lowStock', {lowStockDefault: '0'}, {lowStockDefault: 0}],
  ['product', {price: 'Rp 12.500,-'}, {price: 12_500}],
  ['product', {barcode: ' ', lowStockThreshold: ' '}, {barcode: null, lowStockThreshold: null}],
  ['product', {lowStockThreshold: '0'}, {lowStockThreshold: 0}],
  ['product', {name: ` ${'a'.repeat(80)} `}, {name: 'a'.repeat(80)}],
  ['stock', {qty: '1.200', note: ' '}, {qty: 1_200, note: null}],
  ['student', {studentNo: ' 007 ', className: ' '}, {studentNo: '007', className: null}],
  ['topUp', {amount: '50rb'}, {amount: 50_000}],
  ['adjustment', {direction: 'add', amount: '4.000'}, {amount: 4_000}],
  ['adjustment', {direction: 'subtract', amount: '4.000'}, {amount: -4_000}],
])('the %s form converts %j', (form, values, expected) => {
  expect(parseForm(form, values)).toMatchObject({success: true, data: expected});
});

it('keeps the spaces of a password', () => {
  const password = ` ${DEMO_PASSWORD} `;

  expect(parseForm('newPassword', {password, confirmation: password}).data.password).toBe(password);
});

it.each([
  ['school', 'name', ' A ', 'schoolNameLength'],
  ['school', 'name', 'a'.repeat(81), 'schoolNameLength'],
  ['newPassword', 'password', DEMO_PASSWORD.slice(0, 5), 'passwordTooShort'],
  ['newPassword', 'confirmation', OTHER_PASSWORD, 'passwordMismatch'],
  ['passwordChange', 'currentPassword', '', 'passwordRequired'],
  ['passwordChange', 'confirmation', OTHER_PASSWORD, 'passwordMismatch'],
  ['lowStock', 'lowStockDefault', '', 'numberRequired'],
  ['lowStock', 'lowStockDefault', '100.001', 'thresholdRange'],
  ['product', 'name', '  ', 'nameRequired'],
  ['product', 'name', 'a'.repeat(81), 'nameTooLong'],
  ['product', 'price', '', 'amountRequired'],
  ['product', 'price', '12,5', 'amountFormat'],
  ['product', 'price', '0', 'priceRange'],
  ['product', 'price', '10.000.001', 'priceRange'],
  ['product', 'barcode', '1'.repeat(65), 'barcodeTooLong'],
  ['product', 'lowStockThreshold', '-1', 'numberFormat'],
  ['stock', 'qty', '1,5', 'numberFormat'],
  ['stock', 'qty', '0', 'quantityRange'],
  ['stock', 'note', 'a'.repeat(201), 'noteTooLong'],
  ['student', 'studentNo', ' ', 'studentNoRequired'],
  ['student', 'studentNo', '1'.repeat(31), 'studentNoTooLong'],
  ['student', 'className', 'a'.repeat(31), 'classNameTooLong'],
  ['topUp', 'amount', '999', 'topUpRange'],
  ['adjustment', 'amount', '0', 'adjustmentRange'],
  ['adjustment', 'note', ' ', 'reasonRequired'],
])('the %s form rejects %s = %j with %s', (form, field, text, message) => {
  const {error} = parseForm(form, {[field]: text});

  expect(error.issues[0]).toMatchObject({path: [field], message});
});
