import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {SaleDetail, Student} from '../models/entities';

export type TabRoutes = {
  Dashboard: undefined;
  Cashier: undefined;
  History: undefined;
  Admin: undefined;
};

/** Open to the cashier. */
export type PublicRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BarcodeScanner: undefined;
  CashPayment: undefined;
  /** `cardPayload` is a card that was already scanned. */
  BalancePayment: {cardPayload: string} | undefined;
  Receipt: {sale: SaleDetail; isReprint: boolean};
  TransactionDetail: {saleId: number};
};

/** Behind the admin password. A form without an id creates a record. */
export type AdminRoutes = {
  Products: undefined;
  ProductForm: {productId: number} | undefined;
  StockProductPicker: undefined;
  AddStock: {productId: number};
  Students: undefined;
  StudentDetail: {studentId: number};
  StudentForm: {studentId: number} | undefined;
  TopUpStudentPicker: undefined;
  TopUp: {studentId: number};
  BalanceAdjustment: {studentId: number};
  CardPrinting: {preselection: number[] | 'all'} | undefined;
  CardExport: {students: Student[]};
  Reports: undefined;
  Settings: undefined;
  SchoolProfile: undefined;
  ChangePassword: undefined;
  Backup: undefined;
  /** Also reachable, unguarded, from the wizard and the database error screen. */
  Restore: {source: 'file' | 'previous'};
};

export type RootRoutes = PublicRoutes &
  AdminRoutes & {SetupWizard: undefined; DatabaseError: undefined};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
