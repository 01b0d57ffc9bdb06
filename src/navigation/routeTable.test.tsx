import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../../test/helpers/screens/renderApp';
import {ADMIN_SCREENS, PUBLIC_SCREENS} from './routeTable';

it('opens only the selling and history screens to the cashier', () => {
  expect(Object.keys(PUBLIC_SCREENS)).toEqual([
    'Tabs',
    'BarcodeScanner',
    'CashPayment',
    'BalancePayment',
    'Receipt',
    'TransactionDetail',
  ]);
});

it.each(Object.entries(ADMIN_SCREENS))('guards %s', async (name, AdminScreen) => {
  await renderApp();
  await screen.findByRole('tab', {name: 'Admin'});
  const {navigation} = screen.UNSAFE_getByType(PUBLIC_SCREENS.Tabs).props;

  await act(async () => navigation.navigate(name));

  expect(await screen.findByRole('heading', {name: 'Admin Unlock'})).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(AdminScreen)).toBeNull();
});
