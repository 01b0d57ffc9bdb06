import {defineConfig} from '@playwright/test';
import endToEndConfig from '../../playwright.config';

const MAIN_SCREEN_VARIANTS = {
  'small-phone': {viewport: {width: 320, height: 640}},
  'phone-landscape': {viewport: {width: 800, height: 360}},
  tablet: {viewport: {width: 800, height: 1280}, deviceScaleFactor: 1},
  'tablet-landscape': {viewport: {width: 1280, height: 800}, deviceScaleFactor: 1},
  dark: {colorScheme: 'dark'},
  indonesian: {locale: 'id-ID'},
  'large-text': {locale: 'id-ID', fontScale: 1.3},
} as const;

export default defineConfig<{hasInsets: boolean; fontScale: number}>({
  ...endToEndConfig,
  testDir: '.',
  outputDir: '../../test-results',
  use: {...endToEndConfig.use, deviceScaleFactor: 2, hasInsets: true},
  projects: [
    {name: 'phone'},
    ...Object.entries(MAIN_SCREEN_VARIANTS).map(([name, use]) => ({name, use, grep: /@main/})),
  ],
});
