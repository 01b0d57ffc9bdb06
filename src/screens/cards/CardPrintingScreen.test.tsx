import {screen} from '@testing-library/react-native';
import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import {renderAdminArea} from '../../../test/helpers/screens/adminArea';
import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
} from '../../../test/helpers/screens/controls';
import {seedTwoClasses} from '../../../test/helpers/studentSeeds';

const SEARCH_LABEL = 'Search name or number';

it('cannot print until a student is selected', async () => {
  await renderAdminArea('Cards', seedTwoClasses);

  expect(await screen.findByRole('button', {name: 'Print cards'})).toBeDisabled();
});

it("previews the selected student's card", async () => {
  await renderAdminArea('Cards', seedTwoClasses);

  await pressControl('checkbox', /Siti Aminah/);

  expect(await screen.findByRole('img', {name: 'Card preview for Siti Aminah'})).toBeOnTheScreen();
});

it('selects every active student', async () => {
  await renderAdminArea('Cards', seedTwoClasses);

  await pressControl('checkbox', /Select all/);

  expect(screen.getByText('3 cards · 1 page')).toBeOnTheScreen();
  expect(screen.queryByText('Dewi Lestari')).toBeNull();
});

it('clears the selection when "Select all" is pressed again', async () => {
  await renderAdminArea('Cards', seedTwoClasses);
  await pressControl('checkbox', /Select all/);

  await pressControl('checkbox', /Select all/);

  expect(screen.getByText('Select the students who need a card')).toBeOnTheScreen();
});

it('selects one class', async () => {
  await renderAdminArea('Cards', seedTwoClasses);

  await selectOption('8A');
  await pressControl('checkbox', /Select all of class 8A/);

  expect(screen.getByText('2 cards · 1 page')).toBeOnTheScreen();
});

it('keeps the selection while a search hides it', async () => {
  await renderAdminArea('Cards', seedTwoClasses);
  await pressControl('checkbox', /Ahmad Fauzi/);

  await fillField(SEARCH_LABEL, 'siti');
  await pressControl('checkbox', /Siti Aminah/);

  expect(screen.queryByRole('checkbox', {name: /Ahmad Fauzi/})).toBeNull();
  expect(screen.getByText('2 cards · 1 page')).toBeOnTheScreen();
});

it('resets a search and a class filter that match nobody', async () => {
  await renderAdminArea('Cards', seedTwoClasses);
  await selectOption('7B');
  await fillField(SEARCH_LABEL, 'ahmad');

  await pressButton('Show all');

  expect(await screen.findByText('3 students')).toBeOnTheScreen();
});

it('leads to the student form when there are no students', async () => {
  await renderAdminArea('Cards');

  await pressButton('Add student');

  expect(await screen.findByLabelText('Student number')).toBeOnTheScreen();
});

it('preselects the student from whose page it was opened', async () => {
  await renderAdminArea('Students', seedTwoClasses);
  await pressButton(/Siti Aminah/);

  await pressButton('Print card');

  expect(await screen.findByRole('checkbox', {name: /Siti Aminah/})).toBeChecked();
  expect(screen.getByText('1 card · 1 page')).toBeOnTheScreen();
});

it('marks a preselected student who is inactive', async () => {
  await renderAdminArea('Students', seedTwoClasses);
  await pressButton(/Dewi Lestari/);

  await pressButton('Print card');

  expect(await screen.findByRole('checkbox', {name: /Dewi Lestari/})).toHaveTextContent(/Inactive/);
});

it('preselects every active student after the card key is regenerated', async () => {
  await renderAdminArea('Settings', seedTwoClasses);
  await pressButton(/Regenerate card key/);
  await fillField('Admin password', DEMO_PASSWORD);
  await pressButton('Regenerate key');

  await pressButton('Print all cards');

  expect(await screen.findByText('3 cards · 1 page')).toBeOnTheScreen();
});
