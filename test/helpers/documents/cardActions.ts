import {screen} from '@testing-library/react-native';
import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import {createTestStudent} from '../factories';
import {renderApp} from '../renderApp';
import type {Seed} from '../seed';

export const seedStudents: Seed<void> = async context => {
  await createTestStudent(context, {name: 'Ahmad Fauzi', className: '8A'});
  await createTestStudent(context, {name: 'Budi Santoso', className: '8A'});
  await createTestStudent(context, {name: 'Dewi Lestari', className: '8A', active: false});
  await createTestStudent(context, {name: 'Siti Aminah', className: '7B'});
};

/** Opens and unlocks an area from the Admin tab: Card Printing by default. */
export async function renderCardPrinting({seed = seedStudents, areaName = 'Cards'} = {}) {
  const app = await renderApp({seed});
  async function pressControl(
    role: 'tab' | 'button' | 'checkbox' | 'radio',
    name: string | RegExp,
  ) {
    await app.user.press(await screen.findByRole(role, {name}));
  }
  await pressControl('tab', 'Admin');
  await pressControl('button', areaName);
  await app.user.paste(await screen.findByLabelText('Admin password'), DEMO_PASSWORD);
  await pressControl('button', 'Unlock');
  return {...app, pressControl};
}
