export const payment = {
  cashTitle: 'Cash Payment',
  received: 'Received',
  change: 'Change',
  shortBy: 'Short by',
  exactAmount: 'Exact amount',
  backspace: 'Delete last digit',
  confirm: 'Confirm payment',
  balanceTitle: 'Balance Payment',
  balanceCheckTitle: 'Balance Check',
  scanHint: 'Point at the student card',
  typeStudentNo: 'Type student number',
  typeStudentNoMessage: 'Paying without the card needs the admin password.',
  studentNo: 'Student number',
  findStudent: 'Find student',
  unknownStudentNo: 'No student has this number',
  thisSale: 'This sale',
  balanceAfter: 'Balance after',
  charge: 'Charge {{total, rupiah}}',
  scanAnotherCard: 'Scan another card',
  payWithCash: 'Pay with cash',
  backToCart: 'Back to cart',
  advice: {
    insufficientBalance:
      'Short by {{shortfall, rupiah}}. Nothing was charged and the cart is kept.',
    inactiveStudent: 'This balance cannot be used until the admin activates the student.',
    foreignCard:
      'Nothing was charged. If the student belongs here, the admin can print a new card.',
    replacedCard:
      '{{studentName}} has a newer card, so this one no longer works. Nothing was charged.',
    unknownCard:
      'It was printed for number {{studentNo}}. Nothing was charged. The admin can print a new card.',
  },
};
