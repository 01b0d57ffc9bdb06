import {screen} from '@testing-library/react-native';
import {DEMO_PASSWORD, OTHER_PASSWORD} from '../../../dev/demoPassword';
import {createTestPlatform} from '../../../test/helpers/createTestPlatform';
import {renderApp} from '../../../test/helpers/renderApp';
import {getSchool} from '../../services/schoolService';

async function submitSchoolName(user, name = 'Pondok Darul Ulum') {
  await user.paste(await screen.findByLabelText('School name'), name);
  await user.press(screen.getByRole('button', {name: 'Continue'}));
}

async function submitPasswords(user, password = DEMO_PASSWORD, confirmation = password) {
  await user.paste(await screen.findByLabelText('Password'), password);
  await user.paste(screen.getByLabelText('Repeat password'), confirmation);
  await user.press(screen.getByRole('button', {name: 'Continue'}));
}

async function pressFinish(user) {
  await user.press(await screen.findByRole('button', {name: 'Start using Sangu'}));
}

it('creates the school from the three steps', async () => {
  const {user, readData} = await renderApp({scenario: 'empty'});

  await submitSchoolName(user);
  await submitPasswords(user);
  await user.paste(await screen.findByLabelText('Low-stock threshold'), '8');
  await pressFinish(user);
  await screen.findByRole('tab', {name: 'Dashboard'});

  expect(await readData(({db}) => getSchool(db))).toMatchObject({
    name: 'Pondok Darul Ulum',
    lowStockDefault: 8,
  });
});

it('stores the picked logo', async () => {
  const {user, platform, readData} = await renderApp({scenario: 'empty'});
  const logoPath = `${platform.files.cacheDirectory}/logo.png`;
  await platform.files.writeTextFile(logoPath, 'logo bytes');
  platform.pickers.pickImage.mockResolvedValue(logoPath);

  await user.press(await screen.findByRole('button', {name: 'Add logo'}));
  await screen.findByRole('button', {name: 'Change logo'});
  await submitSchoolName(user);
  await submitPasswords(user);
  await pressFinish(user);
  await screen.findByRole('tab', {name: 'Dashboard'});

  const school = await readData(({db}) => getSchool(db));
  expect(school.logoPath).toBe(`images/${await platform.crypto.sha256(logoPath)}.png`);
});

it('rejects a one-character school name', async () => {
  const {user} = await renderApp({scenario: 'empty'});

  await submitSchoolName(user, ' A ');

  expect(await screen.findByText('The school name needs 2 to 80 characters')).toBeOnTheScreen();
});

it('says that the password cannot be recovered', async () => {
  const {user} = await renderApp({scenario: 'empty'});

  await submitSchoolName(user);

  expect(await screen.findByText('This password cannot be recovered')).toBeOnTheScreen();
});

it('rejects a confirmation that differs from the password', async () => {
  const {user} = await renderApp({scenario: 'empty'});

  await submitSchoolName(user);
  await submitPasswords(user, DEMO_PASSWORD, OTHER_PASSWORD);

  expect(await screen.findByText('The two passwords are not the same')).toBeOnTheScreen();
});

it('keeps the school name when the user returns to the first step', async () => {
  const {user} = await renderApp({scenario: 'empty'});
  await submitSchoolName(user);

  await user.press(await screen.findByRole('button', {name: 'Back'}));

  expect(await screen.findByLabelText('School name')).toHaveDisplayValue('Pondok Darul Ulum');
});

it('stays on the last step when the data cannot be written', async () => {
  const {user, platform} = await renderApp({scenario: 'empty'});
  await submitSchoolName(user);
  await submitPasswords(user);
  jest
    .spyOn(platform.sqlite, 'openConnection')
    .mockRejectedValue(new Error('database or disk is full'));

  await pressFinish(user);

  expect(await screen.findByText(/Device storage is full/)).toBeOnTheScreen();
});

it('follows the language of the device', async () => {
  await renderApp({scenario: 'empty', platform: createTestPlatform({languageTag: 'in-ID'})});

  expect(await screen.findByText('Pondok Anda')).toBeOnTheScreen();
});

it('switches the language before setup', async () => {
  const {user} = await renderApp({scenario: 'empty'});

  await user.press(await screen.findByRole('button', {name: 'Indonesia'}));

  expect(await screen.findByText('Pondok Anda')).toBeOnTheScreen();
});
