import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../context/ThemeContext';
import {FIXED_COLORS} from '../theme/colors';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({title, subtitle, isOn, onChange}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  track: {width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.strongBorder},
  activeTrack: {alignItems: 'flex-end', backgroundColor: FIXED_COLORS.primaryFill},
  thumb: {width: 24, height: 24, borderRadius: 12, backgroundColor: FIXED_COLORS.onFill},
}));
