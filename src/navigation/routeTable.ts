import type {ComponentType} from 'react';
import {BackupScreen} from '../screens/backup/BackupScreen';
import {BalanceAdjustmentScreen} from '../screens/balance/BalanceAdjustmentScreen';
import {TopUpScreen} from '../screens/balance/TopUpScreen';
import {TopUpStudentPickerScreen} from '../screens/balance/TopUpStudentPickerScreen';
import {BalancePaymentScreen} from '../screens/balancePayment/BalancePaymentScreen';
import {CardExportScreen} from '../screens/cards/CardExportScreen';
import {CardPrintingScreen} from '../screens/cards/CardPrintingScreen';
import {CashPaymentScreen} from '../screens/cashPayment/CashPaymentScreen';
import {TransactionDetailScreen} from '../screens/history/TransactionDetailScreen';
import {ProductFormScreen} from '../screens/products/ProductFormScreen';
import {ProductsScreen} from '../screens/products/ProductsScreen';
import {ReceiptScreen} from '../screens/receipt/ReceiptScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {RestoreScreen} from '../screens/restore/RestoreScreen';
import {BarcodeScannerScreen} from '../screens/scanner/BarcodeScannerScreen';
import {ChangePasswordScreen} from '../screens/settings/ChangePasswordScreen';
import {SchoolProfileScreen} from '../screens/settings/SchoolProfileScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {AddStockScreen} from '../screens/stock/AddStockScreen';
import {StockProductPickerScreen} from '../screens/stock/StockProductPickerScreen';
import {StudentDetailScreen} from '../screens/students/StudentDetailScreen';
import {StudentFormScreen} from '../screens/students/StudentFormScreen';
import {StudentsScreen} from '../screens/students/StudentsScreen';
import {MainTabs} from './MainTabs';
import type {AdminRoutes, PublicRoutes, RootRoutes, RootScreenProps} from './routes';

export type RouteTable<Name extends keyof RootRoutes> = {
  [Key in Name]: ComponentType<RootScreenProps<Key>>;
};

/** The first entry is the initial route. */
export const PUBLIC_SCREENS: RouteTable<keyof PublicRoutes> = {
  Tabs: MainTabs,
  BarcodeScanner: BarcodeScannerScreen,
  CashPayment: CashPaymentScreen,
  BalancePayment: BalancePaymentScreen,
  Receipt: ReceiptScreen,
  TransactionDetail: TransactionDetailScreen,
};

export const ADMIN_SCREENS: RouteTable<keyof AdminRoutes> = {
  Products: ProductsScreen,
  ProductForm: ProductFormScreen,
  StockProductPicker: StockProductPickerScreen,
  AddStock: AddStockScreen,
  Students: StudentsScreen,
  StudentDetail: StudentDetailScreen,
  StudentForm: StudentFormScreen,
  TopUpStudentPicker: TopUpStudentPickerScreen,
  TopUp: TopUpScreen,
  BalanceAdjustment: BalanceAdjustmentScreen,
  CardPrinting: CardPrintingScreen,
  CardExport: CardExportScreen,
  Reports: ReportsScreen,
  Settings: SettingsScreen,
  SchoolProfile: SchoolProfileScreen,
  ChangePassword: ChangePasswordScreen,
  Backup: BackupScreen,
  Restore: RestoreScreen,
};
