import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../context/ThemeContext';
import {useLayout} from '../hooks/useLayout';
import {SPACING, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** False on a tab. */
  hasBackButton?: boolean;
  action?: {icon: IconName; label: string; onPress: () => void; isDisabled?: boolean};
  /** A `SearchField` or a `SegmentedControl`: below the title, or beside it in landscape. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton = true,
  action,
  children,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {hasTwoColumns} = useLayout();
  const hasInlineControl = children !== undefined && (hasTwoColumns || title === undefined);

  return (
    <View
      style={[
        styles.header,
        {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <View style={styles.titleRow}>
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            color="onFill"
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        {title !== undefined && (
          <AppText
            role="heading"
            variant="title"
            color="onFill"
            numberOfLines={1}
            style={styles.title}>
            {title}
          </AppText>
        )}
        {hasInlineControl && <View style={styles.inlineControl}>{children}</View>}
        {action && <IconButton {...action} color="onFill" style={styles.actionButton} />}
      </View>
      {children !== undefined && !hasInlineControl && (
        <View style={styles.stackedControl}>{children}</View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {backgroundColor: colors.header},
  titleRow: {
    minHeight: TOUCH_TARGET_SIZE + SPACING.sm,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
  },
  backButton: {marginLeft: -SPACING.md},
  actionButton: {marginRight: -SPACING.sm, marginLeft: SPACING.xs},
  title: {flex: 1},
  inlineControl: {flex: 1.4, paddingVertical: SPACING.md},
  stackedControl: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
}));
