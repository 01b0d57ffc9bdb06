import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';

interface ScrollBodyProps {
  /** Centers content that is shorter than the screen. */
  isCentered?: boolean;
  children: ReactNode;
}

/** The scrolling content of a `Screen`, with the page padding and gaps. */
export function ScrollBody({isCentered = false, children}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCentered && styles.centered]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, gap: SPACING.md},
  centered: {justifyContent: 'center'},
});
