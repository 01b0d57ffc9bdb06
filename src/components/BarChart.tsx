import {useState, type ReactElement} from 'react';
import {View, type AccessibilityActionEvent, type GestureResponderEvent} from 'react-native';
import {createStylesHook} from '../context/ThemeContext';
import type {Bar, BarSelection} from '../hooks/useBarSelection';
import {FIXED_COLORS} from '../theme/colors';
import {SPACING, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppText} from './AppText';

const MAX_AXIS_LABEL_COUNT = 7;
const AXIS_LABEL_WIDTH = 32;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface BarChartProps {
  /** Spoken by screen readers. */
  label: string;
  bars: readonly Bar[];
  selection: BarSelection;
  /** Short white bars without an axis. */
  isOnHeader?: boolean;
}

function Axis({bars}: Pick<BarChartProps, 'bars'>): ReactElement {
  const styles = useStyles();
  const labelInterval = Math.ceil(bars.length / MAX_AXIS_LABEL_COUNT);
  return (
    <View aria-hidden style={styles.axis}>
      {bars.map((bar, index) => (
        <View key={bar.label} style={styles.slot}>
          {index % labelInterval === 0 && (
            <AppText variant="caption" color="neutral" align="center" style={styles.axisLabel}>
              {bar.axisLabel}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

/**
 * Bars are too narrow to be touch targets, so the whole plot is one: a tap or a drag selects the
 * bar under the finger. A screen reader steps through the bars as it does through a slider.
 */
export function BarChart({
  label,
  bars,
  selection,
  isOnHeader = false,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const maxAmount = Math.max(1, ...bars.map(bar => bar.amount));

  function selectTouchedBar({nativeEvent}: GestureResponderEvent): void {
    selection.selectBar(Math.floor((nativeEvent.locationX / plotWidth) * bars.length));
  }

  function selectAdjacentBar({nativeEvent}: AccessibilityActionEvent): void {
    selection.selectBar(selection.index + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View>
      <View
        accessible
        // iOS offers the two actions for this role only, not for role="slider".
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={bars.length - 1}
        aria-valuenow={selection.index}
        aria-valuetext={selection.description}
        onAccessibilityAction={selectAdjacentBar}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBar}
        onResponderMove={selectTouchedBar}
        style={[styles.plot, isOnHeader && styles.headerPlot]}>
        {bars.map((bar, index) => (
          <View key={bar.label} style={styles.slot}>
            <View
              style={[
                styles.bar,
                isOnHeader && styles.headerBar,
                bar.amount === 0 && styles.emptyBar,
                index !== selection.index && styles.unselectedBar,
                {height: `${(bar.amount / maxAmount) * 100}%`},
              ]}
            />
          </View>
        ))}
      </View>
      {!isOnHeader && <Axis bars={bars} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // With `box-only`, `locationX` is relative to the plot and not to the touched bar.
  plot: {height: 120, flexDirection: 'row', pointerEvents: 'box-only'},
  headerPlot: {height: TOUCH_TARGET_SIZE},
  slot: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  bar: {
    width: '72%',
    minHeight: 6,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.tones.primary.text,
  },
  headerBar: {width: '62%', backgroundColor: FIXED_COLORS.onFill},
  emptyBar: {minHeight: 2},
  unselectedBar: {opacity: 0.34},
  axis: {flexDirection: 'row', paddingTop: SPACING.xs},
  axisLabel: {width: AXIS_LABEL_WIDTH, minWidth: AXIS_LABEL_WIDTH},
}));
