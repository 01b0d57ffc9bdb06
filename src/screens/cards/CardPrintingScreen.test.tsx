import {screen} from '@testing-library/react-native';
import {DEMO_PASSWORD} from '../../../dev/demoPassword';
import {renderCardPrinting} from '../../../test/helpers/documents/cardActions';

it('cannot print until a student is selected', async () => {
  await renderCardPrinting();

  expect(await screen.findByRole('button', {name: 'Print cards'})).toBeDisabled();
});

it("previews the selected student's card", async () => {
  const {pressControl} = await renderCardPrinting();

  await pressControl('checkbox', /Siti Aminah/);

  expect(await screen.findByRole('img', {name: 'Card preview for Siti Aminah'})).toBeOnTheScreen();
});

it('selects every active student', async () => {
  const {pressControl} = await renderCardPrinting();

  await pressControl('checkbox', /Select all/);

  expect(screen.getByText('3 cards · 1 page')).toBeOnTheScreen();
  expect(screen.queryByText('Dewi Lestari')).toBeNull();
});

it('clears the selection when "Select all" is pressed again', async () => {
  const {pressControl} = await renderCardPrinting();
  await pressControl('checkbox', /Select all/);

  await pressControl('checkbox', /Select all/);

  expect(screen.getByText('Select the students who need a card')).toBeOnTheScreen();
});

it('selects one class', async () => {
  const {pressControl} = await renderCardPrinting();

  await pressControl('radio', '8A');
  await pressControl('checkbox', /Select all of class 8A/);

  expect(screen.getByText('2 cards · 1 page')).toBeOnTheScreen();
});

it('keeps the selection while a search hides it', async () => {
  const {pressControl, user} = await renderCardPrinting();
  await pressControl('checkbox', /Ahmad Fauzi/);

  await user.paste(screen.getByRole('searchbox'), 'siti');
  await pressControl('checkbox', /Siti Aminah/);

  expect(screen.queryByRole('checkbox', {name: /Ahmad Fauzi/})).toBeNull();
  expect(screen.getByText('2 cards · 1 page')).toBeOnTheScreen();
});

it('resets a search and a class filter that match nobody', async () => {
  const {pressControl, user} = await renderCardPrinting();
  await pressControl('radio', '7B');
  await user.paste(screen.getByRole('searchbox'), 'ahmad');

  await pressControl('button', 'Show all');

  expect(await screen.findByText('3 students')).toBeOnTheScreen();
});

it('leads to the student form when there are no students', async () => {
  const {pressControl} = await renderCardPrinting({seed: async () => undefined});

  await pressControl('button', 'Add student');

  expect(await screen.findByLabelText('Student number')).toBeOnTheScreen();
});

it('preselects the student from whose page it was opened', async () => {
  const {pressControl} = await renderCardPrinting({areaName: 'Students'});
  await pressControl('button', /Siti Aminah/);

  await pressControl('button', 'Print card');

  expect(await screen.findByRole('checkbox', {name: /Siti Aminah/})).toBeChecked();
  expect(screen.getByText('1 card · 1 page')).toBeOnTheScreen();
});

it('marks a preselected student who is inactive', async () => {
  const {pressControl} = await renderCardPrinting({areaName: 'Students'});
  await pressControl('button', /Dewi Lestari/);

  await pressControl('button', 'Print card');

  expect(await screen.findByRole('checkbox', {name: /Dewi Lestari/})).toHaveTextContent(/Inactive/);
});

it('preselects every active student after the card key is regenerated', async () => {
  const {pressControl, user} = await renderCardPrinting({areaName: 'Settings'});
  await pressControl('button', /Regenerate card key/);
  await user.paste(await screen.findByLabelText('Admin password'), DEMO_PASSWORD);
  await pressControl('button', 'Regenerate key');

  await pressControl('button', 'Print all cards');

  expect(await screen.findByText('3 cards · 1 page')).toBeOnTheScreen();
});
