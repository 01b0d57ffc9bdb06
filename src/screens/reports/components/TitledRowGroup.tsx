import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/RowGroup';
import {SPACING} from '../../../theme/metrics';

interface TitledRowGroupProps {
  title: string;
  children: ReactNode;
}

export function TitledRowGroup({title, children}: TitledRowGroupProps): ReactElement {
  return (
    <RowGroup>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  title: {paddingVertical: SPACING.md},
});
