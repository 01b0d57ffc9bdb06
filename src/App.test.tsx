import {screen} from '@testing-library/react-native';
import {createTestPlatform} from '../test/helpers/createTestPlatform';
import {renderApp} from '../test/helpers/renderApp';

it('starts on a retry after the device database failed to open', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform.sqlite, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  const {user} = await renderApp({scenario: 'empty', platform});

  await user.press(await screen.findByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Your school')).toBeOnTheScreen();
});
