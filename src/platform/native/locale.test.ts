import {I18nManager, Platform, Settings} from 'react-native';
import {locale} from './locale';

jest.mock('react-native', () => ({
  Platform: {},
  I18nManager: {getConstants: jest.fn()},
  Settings: {get: jest.fn()},
}));

it.each([
  ['in_ID', 'id-ID'],
  ['id_ID', 'id-ID'],
  ['id_ID_#u-fw-mon', 'id-ID'],
  ['en_IN', 'en-IN'],
  ['en', 'en'],
  [undefined, 'und'],
])('converts the Android locale %s to %s', (localeIdentifier, expectedTag) => {
  Platform.OS = 'android';
  I18nManager.getConstants.mockReturnValue({localeIdentifier});

  expect(locale.getLanguageTag()).toBe(expectedTag);
});

it('uses the first preferred language on iOS', () => {
  Platform.OS = 'ios';
  Settings.get.mockImplementation(key => ({AppleLanguages: ['id-ID', 'en-ID']})[key]);

  expect(locale.getLanguageTag()).toBe('id-ID');
});
