import type {ReactElement, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createStylesHook, useThemeTokens} from '../../context/ThemeContext';

/** Continues the ground of the native launch screen while the databases open. */
export function LaunchScreen({children}: {children?: ReactNode}): ReactElement {
  const styles = useStyles();
  const {isDark} = useThemeTokens();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
