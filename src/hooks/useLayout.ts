import {useWindowDimensions} from 'react-native';

const TABLET_MIN_SHORT_SIDE = 600;
const WIDE_MIN_WIDTH = 900;

interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  /** Wider than 900 dp: the tabs become a rail. */
  isWide: boolean;
  /** Too short to stack content: place it side by side. */
  isPhoneLandscape: boolean;
  /** A tablet, or a phone in landscape. */
  hasTwoColumns: boolean;
}

export function useLayout(): Layout {
  const {width, height} = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  const isPhoneLandscape = !isTablet && width > height;
  return {
    width,
    height,
    isTablet,
    isWide: width > WIDE_MIN_WIDTH,
    isPhoneLandscape,
    hasTwoColumns: isTablet || isPhoneLandscape,
  };
}
