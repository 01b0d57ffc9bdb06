import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppPressable} from './AppPressable';
import {AppText, type TextColor} from './AppText';
import {Icon} from './Icon';

/** A value of this length moves beneath the titles where it would otherwise squeeze them. */
const LONG_VALUE_LENGTH = 13;

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  /** A right-aligned figure, with `valueCaption` beneath it. */
  value?: string;
  valueColor?: TextColor;
  valueCaption?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  valueColor,
  valueCaption,
  trailing,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLongValue = value !== undefined && value.length >= LONG_VALUE_LENGTH;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <View style={[styles.titles, isLongValue && styles.wideTitles]}>
          <AppText variant="row" color={titleColor} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="neutral">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <View style={styles.values}>
            <AppText variant="row" color={valueColor} isTabular>
              {value}
            </AppText>
            {valueCaption !== undefined && (
              <AppText variant="caption" color="neutral" isTabular>
                {valueCaption}
              </AppText>
            )}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="neutral" />}
    </>
  );
  return onPress ? (
    <AppPressable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </AppPressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titles: {flexGrow: 1, flexShrink: 1, flexBasis: 0},
  wideTitles: {flexBasis: 150},
  values: {marginLeft: 'auto', alignItems: 'flex-end'},
});
