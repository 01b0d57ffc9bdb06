import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useHasElapsed} from '../hooks/useHasElapsed';
import {AppButton} from './AppButton';

const DOUBLE_TAP_MILLISECONDS = 400;

/**
 * For a button that appears where the previous one was. It ignores presses at first, so that the
 * second tap of a double tap neither records a sale nor closes a result unseen.
 */
export function DelayedButton({
  isDisabled = false,
  ...buttonProps
}: Omit<ComponentProps<typeof AppButton>, 'style'>): ReactElement {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_MILLISECONDS);
  return (
    <AppButton
      {...buttonProps}
      isDisabled={isDisabled || !hasElapsed}
      style={!isDisabled && styles.undimmed}
    />
  );
}

const styles = StyleSheet.create({
  undimmed: {opacity: 1},
});
