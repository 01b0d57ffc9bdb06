import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';

/** The uppercase heading above a card. */
export function SectionHeader({title}: {title: string}): ReactElement {
  return (
    <AppText role="heading" variant="label" color="neutral" style={styles.header}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: SPACING.xs, marginHorizontal: SPACING.xs},
});
