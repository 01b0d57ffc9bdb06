/** The figures take their labels from `documents.report`, so the screen and the PDF agree. */
export const reports = {
  title: 'Reports',
  daily: {
    tab: 'Daily',
    previous: 'Previous day',
    next: 'Next day',
    pick: 'Choose a date',
    noSalesTitle: 'No sales on this day',
    noSalesMessage: 'Use the arrows or the calendar to see another day.',
  },
  monthly: {
    tab: 'Monthly',
    previous: 'Previous month',
    next: 'Next month',
    pick: 'Choose a month',
    noSalesTitle: 'No sales in this month',
    noSalesMessage: 'Use the arrows or the calendar to see another month.',
  },
  unitsSold: '{{unitCount, number}} sold',
  cashReceivedNote: 'For counting the drawer',
  adjustmentsNote: 'Not turnover. Allow for any that involved cash.',
  share: 'Share PDF',
  preparingPdf: 'Preparing the PDF',
  shareFailedTitle: 'The PDF could not be shared',
  shareFailedMessage: 'Check that the device has free space.',
};
