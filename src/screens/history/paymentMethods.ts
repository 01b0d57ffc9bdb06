import type {IconName} from '../../components/Icon';
import type {PaymentMethod} from '../../models/entities';
import type {Tone} from '../../theme/colors';

export const METHOD_ICONS: Record<PaymentMethod, {icon: IconName; tone: Tone}> = {
  cash: {icon: 'cash-outline', tone: 'success'},
  balance: {icon: 'wallet-outline', tone: 'primary'},
};
