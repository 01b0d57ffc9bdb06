import {useCallback, useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../../theme/metrics';

interface ConfirmationBodyProps {
  hasFieldError: boolean;
  children: ReactNode;
}

/** Scrolls to the password fields at its end while one has an error, which is below its input. */
export function ConfirmationBody({hasFieldError, children}: ConfirmationBodyProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const revealError = useCallback(() => {
    if (hasFieldError) {
      scrollViewRef.current?.scrollToEnd({animated: false});
    }
  }, [hasFieldError]);
  useEffect(revealError, [revealError]);
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      // The message changes the content's height, and the keyboard changes the view's.
      onContentSizeChange={revealError}
      onLayout={revealError}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING.lg, gap: SPACING.md},
});
