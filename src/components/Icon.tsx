import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import {useThemeTokens} from '../context/ThemeContext';
import {getTextColor, type TextColor} from './AppText';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({name, size = 20, color = 'text'}: IconProps): ReactElement {
  const {colors} = useThemeTokens();
  return <Ionicons name={name} size={size} color={getTextColor(colors, color)} aria-hidden />;
}
