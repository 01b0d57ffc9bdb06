import type {IconName} from '../components/Icon';
import type {Tone} from '../theme/colors';
import type {AdminRoutes} from './routes';

/** The entry points that the Dashboard and the Admin tab list. `key` is in `admin.areas`. */
export const ADMIN_AREAS = [
  {key: 'topUp', route: 'TopUpStudentPicker', icon: 'wallet-outline', tone: 'success'},
  {key: 'students', route: 'Students', icon: 'people-outline', tone: 'success'},
  {key: 'products', route: 'Products', icon: 'cube-outline', tone: 'primary'},
  {key: 'stock', route: 'StockProductPicker', icon: 'download-outline', tone: 'primary'},
  {key: 'cards', route: 'CardPrinting', icon: 'card-outline', tone: 'warning'},
  {key: 'reports', route: 'Reports', icon: 'bar-chart-outline', tone: 'warning'},
  {key: 'backup', route: 'Backup', icon: 'archive-outline', tone: 'danger'},
  {key: 'settings', route: 'Settings', icon: 'settings-outline', tone: 'neutral'},
] as const satisfies {key: string; route: keyof AdminRoutes; icon: IconName; tone: Tone}[];
