import type {Migration} from '../migrate';

const entityTables: Migration = [
  `CREATE TABLE School (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    logoPath TEXT,
    passwordHash TEXT NOT NULL,
    passwordSalt TEXT NOT NULL,
    cardKey BLOB NOT NULL CHECK (length(cardKey) = 32),
    lowStockDefault INTEGER NOT NULL CHECK (lowStockDefault >= 0),
    lastBackupAt TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE Product (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    price INTEGER NOT NULL CHECK (price > 0),
    stock INTEGER NOT NULL DEFAULT 0 CHECK (stock >= 0),
    barcode TEXT UNIQUE CHECK (barcode <> ''),
    photoPath TEXT,
    lowStockThreshold INTEGER CHECK (lowStockThreshold >= 0),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE Student (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    studentNo TEXT NOT NULL COLLATE NOCASE UNIQUE,
    name TEXT NOT NULL,
    className TEXT,
    balance INTEGER NOT NULL DEFAULT 0 CHECK (balance >= 0),
    cardSerial INTEGER NOT NULL DEFAULT 1 CHECK (cardSerial >= 1),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT`,
];

const historyTables: Migration = [
  // (day, sequence) is the order of the history. receiptNo sorts wrongly past 9,999 sales a day,
  // and id does not follow the calendar after a clock change.
  `CREATE TABLE Sale (
    id INTEGER PRIMARY KEY,
    receiptNo TEXT NOT NULL UNIQUE,
    day TEXT NOT NULL CHECK (day = substr(createdAt, 1, 10)),
    sequence INTEGER NOT NULL CHECK (sequence > 0),
    method TEXT NOT NULL CHECK (method IN ('cash', 'balance')),
    total INTEGER NOT NULL CHECK (total > 0),
    tendered INTEGER,
    change INTEGER CHECK (change >= 0 AND change = tendered - total),
    studentId INTEGER REFERENCES Student (id),
    status TEXT NOT NULL DEFAULT 'completed' CHECK (status = 'completed'),
    createdAt TEXT NOT NULL,
    CHECK ((method = 'cash') = (tendered IS NOT NULL AND change IS NOT NULL)),
    CHECK ((method = 'balance') = (studentId IS NOT NULL))
  ) STRICT`,
  'CREATE UNIQUE INDEX SaleByDay ON Sale (day, sequence)',
  'CREATE INDEX SaleByMethod ON Sale (method, day, sequence)',
  'CREATE INDEX SaleByStudent ON Sale (studentId) WHERE studentId IS NOT NULL',
  `CREATE TABLE SaleItem (
    id INTEGER PRIMARY KEY,
    saleId INTEGER NOT NULL REFERENCES Sale (id),
    productId INTEGER NOT NULL REFERENCES Product (id),
    productName TEXT NOT NULL,
    unitPrice INTEGER NOT NULL CHECK (unitPrice > 0),
    qty INTEGER NOT NULL CHECK (qty > 0),
    lineTotal INTEGER NOT NULL CHECK (lineTotal = unitPrice * qty)
  ) STRICT`,
  'CREATE INDEX SaleItemBySale ON SaleItem (saleId)',
  // Without this index, the foreign key check of a product deletion scans every sale item.
  'CREATE INDEX SaleItemByProduct ON SaleItem (productId)',
  `CREATE TABLE StockMovement (
    id INTEGER PRIMARY KEY,
    productId INTEGER NOT NULL REFERENCES Product (id),
    direction TEXT NOT NULL CHECK (direction IN ('in', 'out', 'sale')),
    qty INTEGER NOT NULL CHECK (qty > 0),
    note TEXT,
    saleId INTEGER REFERENCES Sale (id),
    createdAt TEXT NOT NULL,
    CHECK ((direction = 'sale') = (saleId IS NOT NULL))
  ) STRICT`,
  'CREATE INDEX StockMovementByProduct ON StockMovement (productId)',
  `CREATE TABLE BalanceEntry (
    id INTEGER PRIMARY KEY,
    studentId INTEGER NOT NULL REFERENCES Student (id),
    type TEXT NOT NULL CHECK (type IN ('topup', 'purchase', 'adjust')),
    amount INTEGER NOT NULL CHECK (amount <> 0),
    balanceAfter INTEGER NOT NULL CHECK (balanceAfter >= 0),
    saleId INTEGER REFERENCES Sale (id),
    note TEXT,
    createdAt TEXT NOT NULL,
    CHECK ((type = 'purchase') = (saleId IS NOT NULL)),
    CHECK (type = 'adjust' OR (type = 'topup') = (amount > 0))
  ) STRICT`,
  'CREATE INDEX BalanceEntryByStudent ON BalanceEntry (studentId)',
  'CREATE UNIQUE INDEX BalanceEntryBySale ON BalanceEntry (saleId) WHERE saleId IS NOT NULL',
];

/** Written in the same transaction as the history rows that they total. */
const summaryTables: Migration = [
  `CREATE TABLE HourlySales (
    day TEXT NOT NULL,
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    method TEXT NOT NULL CHECK (method IN ('cash', 'balance')),
    saleCount INTEGER NOT NULL,
    turnover INTEGER NOT NULL,
    PRIMARY KEY (day, hour, method)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE MonthlySales (
    month TEXT NOT NULL,
    method TEXT NOT NULL CHECK (method IN ('cash', 'balance')),
    saleCount INTEGER NOT NULL,
    turnover INTEGER NOT NULL,
    PRIMARY KEY (month, method)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE DailyProductSales (
    day TEXT NOT NULL,
    productId INTEGER NOT NULL,
    unitCount INTEGER NOT NULL,
    turnover INTEGER NOT NULL,
    PRIMARY KEY (day, productId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE DailyBalanceTotals (
    day TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('topup', 'adjust')),
    entryCount INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    PRIMARY KEY (day, type)
  ) STRICT, WITHOUT ROWID`,
];

const INCREMENT_REVISION = 'BEGIN UPDATE ChangeCounter SET revision = revision + 1; END';

/**
 * Counts what no backup holds, independently of the clock. The backup columns are the counters'
 * values at School.lastBackupAt. Every sale, stock movement and balance entry updates a Product or
 * a Student, so `revision` covers the history tables too.
 */
const changeTracking: Migration = [
  `CREATE TABLE ChangeCounter (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    revision INTEGER NOT NULL DEFAULT 0,
    saleCount INTEGER NOT NULL DEFAULT 0,
    topUpCount INTEGER NOT NULL DEFAULT 0,
    backupRevision INTEGER NOT NULL DEFAULT 0,
    backupSaleCount INTEGER NOT NULL DEFAULT 0,
    backupTopUpCount INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'INSERT INTO ChangeCounter (id) VALUES (1)',
  `CREATE TRIGGER CountSale AFTER INSERT ON Sale
    BEGIN UPDATE ChangeCounter SET saleCount = saleCount + 1; END`,
  `CREATE TRIGGER CountTopUp AFTER INSERT ON BalanceEntry WHEN NEW.type = 'topup'
    BEGIN UPDATE ChangeCounter SET topUpCount = topUpCount + 1; END`,
  `CREATE TRIGGER CountSchoolInsert AFTER INSERT ON School ${INCREMENT_REVISION}`,
  `CREATE TRIGGER CountSchoolUpdate
    AFTER UPDATE OF name, logoPath, cardKey, lowStockDefault ON School ${INCREMENT_REVISION}`,
  `CREATE TRIGGER CountProductInsert AFTER INSERT ON Product ${INCREMENT_REVISION}`,
  `CREATE TRIGGER CountProductUpdate AFTER UPDATE ON Product ${INCREMENT_REVISION}`,
  `CREATE TRIGGER CountProductDelete AFTER DELETE ON Product ${INCREMENT_REVISION}`,
  `CREATE TRIGGER CountStudentInsert AFTER INSERT ON Student ${INCREMENT_REVISION}`,
  `CREATE TRIGGER CountStudentUpdate AFTER UPDATE ON Student ${INCREMENT_REVISION}`,
  `CREATE TRIGGER CountStudentDelete AFTER DELETE ON Student ${INCREMENT_REVISION}`,
];

export const initialSchema: Migration = [
  ...entityTables,
  ...historyTables,
  ...summaryTables,
  ...changeTracking,
];
