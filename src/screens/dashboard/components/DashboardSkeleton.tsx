import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Columns} from '../../../components/Columns';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {RADII} from '../../../theme/metrics';

export function DashboardSkeleton(): ReactElement {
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
