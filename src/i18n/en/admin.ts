export const admin = {
  lockedTitle: 'Locked',
  lockedMessage: 'These areas need the admin password.',
  unlockedTitle: 'Unlocked',
  unlockedMessage: 'Locks after 10 minutes without use.',
  lockNow: 'Lock now',
  areas: {
    topUp: {
      title: 'Top-up',
      description: "Add to a student's balance",
    },
    students: {
      title: 'Students',
      description: 'Balances and ledgers',
    },
    products: {
      title: 'Products',
      description: 'Prices, photos and barcodes',
    },
    stock: {
      title: 'Add Stock',
      description: 'Stock in, stock out and history',
    },
    cards: {
      title: 'Cards',
      description: "Print students' QR cards",
    },
    reports: {
      title: 'Reports',
      description: 'Daily and monthly turnover',
    },
    backup: {
      title: 'Backup',
      description: 'Save or restore all data',
    },
    settings: {
      title: 'Settings',
      description: 'School, password and display',
    },
  },
};
