import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Columns} from './Columns';
import {Skeleton, SkeletonBlock} from './Skeleton';
import {RADII} from '../theme/metrics';

/** The loading state of a screen that lays cards out in `Columns`. */
export function CardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Columns
        first={
          <>
            <SkeletonBlock style={styles.strip} />
            <SkeletonBlock style={styles.strip} />
            <SkeletonBlock style={styles.card} />
          </>
        }
        second={<SkeletonBlock style={styles.card} />}
      />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  strip: {height: 72, borderRadius: RADII.card},
  card: {height: 168, borderRadius: RADII.card},
});
