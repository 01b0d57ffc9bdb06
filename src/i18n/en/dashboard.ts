export const dashboard = {
  todaySales: "Today's sales",
  salesByHour: 'Sales by hour',
  adminLocked: 'Admin areas are locked',
  tiles: {
    transactions: 'Transactions',
    students: 'Students',
    products: 'Products',
  },
  firstSteps: {
    title: 'First steps',
    progress: '{{doneCount}} of {{stepCount}} done',
    hasProduct: {title: 'Add a product', description: 'Its name, price and photo'},
    hasStock: {title: 'Add stock', description: 'Only products in stock can be sold'},
    hasStudent: {title: 'Add a student', description: 'For paying by card'},
    hasBackup: {title: 'Make a backup', description: 'Keep a copy off this device'},
  },
  lowStock: {
    title: 'Low stock',
    productCount_one: '{{count, number}} product',
    productCount_other: '{{count, number}} products',
    showAll: 'Show all {{productCount, number}} products',
    emptyTitle: 'Nothing is running low',
    emptyMessage: 'Products that need stock appear here.',
  },
};
