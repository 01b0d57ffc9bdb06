import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {SPACING} from '../../../theme/metrics';
import {usePaperWidth} from './ReceiptPaper';

const LINE_WIDTHS = ['45%', '100%', '55%', '100%', '35%', '100%'] as const;

export function ReceiptSkeleton(): ReactElement {
  const width = usePaperWidth();
  return (
    <Skeleton>
      <Card style={[styles.paper, {width}]}>
        <SkeletonBlock style={styles.logo} />
        <SkeletonBlock style={styles.title} />
        {LINE_WIDTHS.map((lineWidth, index) => (
          <SkeletonBlock key={index} style={[styles.line, {width: lineWidth}]} />
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  paper: {alignSelf: 'center', borderRadius: SPACING.xs, paddingBottom: SPACING.xl},
  logo: {alignSelf: 'center', width: 44, height: 44},
  title: {alignSelf: 'center', width: '75%', height: 13, marginBottom: SPACING.md},
  line: {height: 10},
});
