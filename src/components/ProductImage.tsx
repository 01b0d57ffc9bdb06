import type {ReactElement} from 'react';
import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useThemeTokens} from '../context/ThemeContext';
import {useImageUri} from '../hooks/useImageUri';
import type {Product} from '../models/entities';
import {RADII} from '../theme/metrics';
import {Initials} from './Initials';

function hashName(name: string): number {
  return Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

interface ProductImageProps {
  product: Pick<Product, 'name' | 'photoPath'>;
  /** The height, and the width unless `style` sets it. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The photo lies over the initials, which therefore also show when its file is missing. */
export function ProductImage({product, size = 44, style}: ProductImageProps): ReactElement {
  const {imageTints} = useThemeTokens().colors;
  const uri = useImageUri(product.photoPath);
  const backgroundColor = imageTints[hashName(product.name) % imageTints.length];
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size, backgroundColor}, style]}>
      <Initials name={product.name} fontSize={Math.min(26, size * 0.34)} />
      {uri !== null && <Image source={{uri}} fadeDuration={0} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADII.iconSquare,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
