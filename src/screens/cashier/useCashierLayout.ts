import {useWindowDimensions} from 'react-native';
import {useLayout} from '../../hooks/useLayout';

const PANEL_WIDTHS = {narrow: 320, wide: 390};
const MIN_TILE_WIDTHS = {phone: 104, phoneLandscape: 130, tablet: 156};
const IMAGE_HEIGHTS = {phone: 68, phoneLandscape: 64, tablet: 112};
const MIN_COLUMN_COUNT = 2;

interface CashierLayout {
  /** 0 when the cart is a sheet. */
  panelWidth: number;
  columnCount: number;
  imageHeight: number;
}

export function useCashierLayout(): CashierLayout {
  const {width, isTablet, isWide, isPhoneLandscape} = useLayout();
  const {fontScale} = useWindowDimensions();
  const phoneKind = isPhoneLandscape ? 'phoneLandscape' : 'phone';
  const deviceKind = isTablet ? 'tablet' : phoneKind;
  const panelWidth = isTablet || isWide ? PANEL_WIDTHS[isTablet && isWide ? 'wide' : 'narrow'] : 0;
  const tileScale = Math.max(1, fontScale);
  const minTileWidth = MIN_TILE_WIDTHS[deviceKind] * tileScale;
  return {
    panelWidth,
    columnCount: Math.max(MIN_COLUMN_COUNT, Math.floor((width - panelWidth) / minTileWidth)),
    imageHeight: IMAGE_HEIGHTS[deviceKind] * tileScale,
  };
}
