import fc from 'fast-check';

/** Few rows and round amounts make conflicts, exact balances and empty stock frequent. */
export const ROW_COUNT = 3;
const id = fc.integer({min: 1, max: ROW_COUNT});
const qty = fc.integer({min: 1, max: 4});
const amount = fc.integer({min: 1, max: 12}).map(thousands => thousands * 1_000);

const sale = fc.record({
  type: fc.constant('sale'),
  lines: fc.uniqueArray(fc.record({productId: id, qty}), {
    minLength: 1,
    maxLength: ROW_COUNT,
    selector: line => line.productId,
  }),
  studentId: fc.option(id, {freq: 2}),
  cashSurplus: fc.constantFrom(0, 500, 20_000, -1),
});

const otherWrite = fc.oneof(
  fc.record({type: fc.constant('topUp'), studentId: id, amount}),
  fc.record({
    type: fc.constant('adjustment'),
    studentId: id,
    amount: fc.oneof(
      amount,
      amount.map(value => -value),
    ),
  }),
  fc.record({
    type: fc.constant('stockMovement'),
    productId: id,
    direction: fc.constantFrom('in', 'in', 'out'),
    qty: qty.map(value => value * 3),
  }),
  fc.record({
    type: fc.constant('priceEdit'),
    productId: id,
    price: fc.constantFrom(500, 1_000, 1_499, 3_000),
  }),
  fc.oneof(
    fc.record({type: fc.constant('productDeactivation'), productId: id}),
    fc.record({type: fc.constantFrom('studentDeactivation', 'studentActivation'), studentId: id}),
  ),
);

const step = fc.record({
  // Started together, without waiting for each other.
  writes: fc.array(fc.oneof(sale, otherWrite), {minLength: 1, maxLength: 6}),
  // Runs at the same time as `writes`.
  task: fc.oneof(
    {weight: 4, arbitrary: fc.constant('none')},
    {weight: 1, arbitrary: fc.constantFrom('backup', 'restore', 'undo')},
  ),
  // `writes` start at this storage operation of `task`, or after its last one.
  startIndex: fc.noBias(fc.nat(130)),
  // Selects the backup to restore, modulo the number of backups.
  backupIndex: fc.nat(9),
  // Moves the wall clock before the step, in either direction.
  clockShiftHours: fc.constantFrom(0, 0, 1, 14, -1, -24),
});

export const stepSequence = fc.array(step, {maxLength: 25, size: 'max'});
