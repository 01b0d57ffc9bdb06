import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../theme/metrics';

const CORNER_SIZE = 40;
const LINE_WIDTH = 4;
/** One top-left corner shape, mirrored into each corner. */
const CORNER_STYLES = [
  {top: 0, left: 0},
  {top: 0, right: 0, transform: [{scaleX: -1}]},
  {bottom: 0, left: 0, transform: [{scaleY: -1}]},
  {bottom: 0, right: 0, transform: [{scale: -1}]},
];

interface ScanFrameProps {
  color: string;
  isSquare: boolean;
}

/** Shows where to aim. The camera library's own frame assumes portrait. */
export function ScanFrame({color, isSquare}: ScanFrameProps): ReactElement {
  return (
    <View style={[styles.frame, isSquare && styles.squareFrame]}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle, {borderColor: color}]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: 264, height: 176, minHeight: CORNER_SIZE * 2, flexShrink: 1},
  squareFrame: {width: 200, height: 200},
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: RADII.card,
  },
});
