import {screen} from '@testing-library/react-native';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {fillField, pressButton} from '../../../test/helpers/screens/controls';
import {createTestPlatform} from '../../../test/helpers/screens/createTestPlatform';
import {renderApp} from '../../../test/helpers/screens/renderApp';
import {getSchool} from '../../services/schoolService';

async function submitSchoolName(name = 'Pondok Darul Ulum') {
  await fillField('School name', name);
  await pressButton('Continue');
}

async function submitPasswords(password = DEMO_PASSWORD, confirmation = password) {
  await fillField('Password', password);
  await fillField('Repeat password', confirmation);
  await pressButton('Continue');
}

async function pressFinish() {
  await pressButton('Start using Sangu');
}

it('creates the school from the three steps', async () => {
  const {readData} = await renderApp({scenario: 'empty'});

  await submitSchoolName();
  await submitPasswords();
  await fillField('Low-stock threshold', '8');
  await pressFinish();
  await screen.findByRole('tab', {name: 'Dashboard'});

  expect(await readData(({db}) => getSchool(db))).toMatchObject({
    name: 'Pondok Darul Ulum',
    lowStockDefault: 8,
  });
});

it('stores the picked logo', async () => {
  const {platform, readData} = await renderApp({scenario: 'empty'});
  const logoPath = `${platform.files.cacheDirectory}/logo.png`;
  await platform.files.writeTextFile(logoPath, 'logo bytes');
  platform.pickers.pickImage.mockResolvedValue(logoPath);

  await pressButton('Add logo');
  await screen.findByRole('button', {name: 'Change logo'});
  await submitSchoolName();
  await submitPasswords();
  await pressFinish();
  await screen.findByRole('tab', {name: 'Dashboard'});

  const school = await readData(({db}) => getSchool(db));
  expect(school.logoPath).toBe(`images/${await platform.crypto.sha256(logoPath)}.png`);
});

it('rejects a one-character school name', async () => {
  await renderApp({scenario: 'empty'});

  await submitSchoolName(' A ');

  expect(await screen.findByText('The school name needs 2 to 80 characters')).toBeOnTheScreen();
});

it('says that the password cannot be recovered', async () => {
  await renderApp({scenario: 'empty'});

  await submitSchoolName();

  expect(await screen.findByText('This password cannot be recovered')).toBeOnTheScreen();
});

it('rejects a confirmation that differs from the password', async () => {
  await renderApp({scenario: 'empty'});

  await submitSchoolName();
  await submitPasswords(DEMO_PASSWORD, OTHER_PASSWORD);

  expect(await screen.findByText('The two passwords are not the same')).toBeOnTheScreen();
});

it('keeps the school name when the user returns to the first step', async () => {
  await renderApp({scenario: 'empty'});
  await submitSchoolName();

  await pressButton('Back');

  expect(await screen.findByLabelText('School name')).toHaveDisplayValue('Pondok Darul Ulum');
});

it('stays on the last step when the data cannot be written', async () => {
  const {platform} = await renderApp({scenario: 'empty'});
  await submitSchoolName();
  await submitPasswords();
  jest
    .spyOn(platform.sqlite, 'openConnection')
    .mockRejectedValue(new Error('database or disk is full'));

  await pressFinish();

  expect(await screen.findByText(/Device storage is full/)).toBeOnTheScreen();
});

it('follows the language of the device', async () => {
  await renderApp({scenario: 'empty', platform: createTestPlatform({languageTag: 'in-ID'})});

  expect(await screen.findByText('Pondok Anda')).toBeOnTheScreen();
});

it('switches the language before setup', async () => {
  await renderApp({scenario: 'empty'});

  await pressButton('Indonesia');

  expect(await screen.findByText('Pondok Anda')).toBeOnTheScreen();
});

it('does not ask for the password again directly after setup', async () => {
  await renderApp({scenario: 'empty'});
  await submitSchoolName();
  await submitPasswords();
  await pressFinish();

  await pressButton(/^Add a product/);

  expect(await screen.findByLabelText('Product name')).toBeOnTheScreen();
});
