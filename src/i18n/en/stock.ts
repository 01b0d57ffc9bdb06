export const stock = {
  title: 'Add Stock',
  directions: {in: 'Stock in', out: 'Stock out', sale: 'Sale'},
  quantity: 'Quantity',
  stockAfter: 'Stock after',
  notePlaceholder: {in: 'e.g. supplier name', out: 'e.g. expired or damaged'},
  confirm: {in: 'Add stock', out: 'Remove stock'},
  recorded: '{{name}} now has {{stock, number}} in stock',
  emptyTitle: 'No stock history yet',
  emptyMessage: 'Stock in, stock out and sales of this product will appear here.',
  firstStockMessage: 'Add its stock now so that the cashier can sell it.',
  later: 'Later',
};
