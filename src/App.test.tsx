import {screen} from '@testing-library/react-native';
import {pressButton} from '../test/helpers/screens/controls';
import {createTestPlatform} from '../test/helpers/screens/createTestPlatform';
import {renderApp} from '../test/helpers/screens/renderApp';

it('starts on a retry after the device database failed to open', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform.sqlite, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({scenario: 'empty', platform});

  await pressButton('Try again');

  expect(await screen.findByText('Your school')).toBeOnTheScreen();
});
