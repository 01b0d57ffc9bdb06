import {Dimensions} from 'react-native';

/** Imitates the system font size, which react-native-web neither applies nor reports. */
export function applyFontScale(fontScale: number): void {
  document.body.style.setProperty('--font-scale', String(fontScale));
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => ({...getDimensions(name), fontScale});
}
