import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useThemeTokens} from '../../../context/ThemeContext';

const MARK_SIZE = 24;

export interface Step {
  /** Shown until the step is complete. */
  title?: string;
  completedTitle: string;
  detail?: string;
}

interface StepListProps {
  steps: Step[];
  /** The step at this index is running. Defaults to all steps. */
  completedCount?: number;
}

export function StepList({steps, completedCount = steps.length}: StepListProps): ReactElement {
  const spinnerColor = useThemeTokens().colors.tones.primary.text;
  return (
    <RowGroup>
      {steps.map(({completedTitle, title = completedTitle, detail}, index) => (
        <ListRow
          key={completedTitle}
          title={index < completedCount ? completedTitle : title}
          titleColor={index > completedCount ? 'neutral' : 'text'}
          subtitle={detail}
          leading={
            <View style={styles.mark}>
              {index < completedCount && (
                <Icon name="checkmark-circle" size={MARK_SIZE} color="success" />
              )}
              {index === completedCount && <ActivityIndicator color={spinnerColor} aria-hidden />}
              {index > completedCount && (
                <Icon name="ellipse-outline" size={MARK_SIZE} color="neutral" />
              )}
            </View>
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  mark: {width: MARK_SIZE, alignItems: 'center'},
});
