export const receipt = {
  title: 'Receipt',
  paymentReceived: 'Payment received',
  change: 'Change',
  balanceAfter: 'Remaining balance',
  newSale: 'New sale',
  receiptNo: 'Receipt no.',
  time: 'Time',
  tendered: 'Received',
  student: 'Student',
  preview: 'Receipt preview',
  failedTitle: 'The sale is saved, but its receipt cannot be shown',
};
