import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {RADII, SPACING} from '../../../theme/metrics';
import {useCashierLayout} from '../useCashierLayout';

const ROW_COUNT = 4;
const TILE_TEXT_HEIGHT = 72;

export function GridSkeleton(): ReactElement {
  const {columnCount, imageHeight} = useCashierLayout();
  const tileStyle = [styles.tile, {height: imageHeight + TILE_TEXT_HEIGHT}];
  return (
    <Skeleton>
      {Array.from({length: ROW_COUNT}, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({length: columnCount}, (_, columnIndex) => (
            <SkeletonBlock key={columnIndex} style={tileStyle} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  tile: {flex: 1, borderRadius: RADII.button},
});
