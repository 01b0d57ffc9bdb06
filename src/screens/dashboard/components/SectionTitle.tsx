import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {SPACING} from '../../../theme/metrics';

interface SectionTitleProps {
  title: string;
  badge?: ComponentProps<typeof Badge>;
}

export function SectionTitle({title, badge}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {badge && <Badge {...badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
});
