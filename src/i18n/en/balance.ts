export const balance = {
  amount: 'Amount',
  balanceBefore: 'Previous balance',
  balanceAfter: 'Balance after',
  newBalance: 'New balance',
  topUp: {
    title: 'Top-up',
    notePlaceholder: 'e.g. January allowance',
    confirm: 'Confirm top-up',
    recorded: 'Top-up recorded',
  },
  adjustment: {
    title: 'Adjust balance',
    add: 'Add',
    subtract: 'Subtract',
    wholeBalance: 'Whole balance',
    reason: 'Reason',
    reasonPlaceholder: 'e.g. charged twice',
    exceedsBalance: 'The balance cannot go below zero. Subtract at most {{balance, rupiah}}.',
    confirm: 'Confirm adjustment',
    recorded: 'Adjustment recorded',
  },
};
