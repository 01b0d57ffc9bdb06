import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {usePlatform} from '../context/PlatformContext';
import {createStylesHook} from '../context/ThemeContext';
import {useAction} from '../hooks/useAction';
import type {ImageInput} from '../models/images';
import type {ImageRequest} from '../platform/types';
import {FIXED_COLORS} from '../theme/colors';
import {RADII, SPACING} from '../theme/metrics';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface ImageFieldProps {
  value: ImageInput;
  onChange: (image: ImageInput) => void;
  /** The URI of the record's stored image, from `useImageUri`. */
  storedUri?: string | null;
  request: ImageRequest;
  addLabel: string;
  changeLabel: string;
  hint: string;
  resizeMode: 'cover' | 'contain';
}

export function ImageField({
  value,
  onChange,
  storedUri = null,
  request,
  addLabel,
  changeLabel,
  hint,
  resizeMode,
}: ImageFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {files, pickers} = usePlatform();
  const pick = useAction(async () => {
    const temporaryPath = await pickers.pickImage(request);
    if (temporaryPath !== null) {
      onChange({kind: 'picked', temporaryPath});
    }
  });
  const uri =
    value && (value.kind === 'picked' ? files.getImageUri(value.temporaryPath) : storedUri);
  const label = value ? changeLabel : addLabel;

  return (
    <>
      <View style={styles.row}>
        <AppPressable aria-label={label} onPress={() => pick.run()} style={styles.picker}>
          <View style={[styles.frame, uri === null ? styles.emptyFrame : styles.filledFrame]}>
            {uri === null ? (
              <Icon name="image-outline" size={28} color="primary" />
            ) : (
              <Image source={{uri}} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
            )}
          </View>
          <View style={styles.text}>
            <AppText variant="row" color="primary">
              {label}
            </AppText>
            <AppText variant="caption" color="neutral">
              {hint}
            </AppText>
          </View>
        </AppPressable>
        {value && (
          <IconButton
            icon="trash-outline"
            label={t('common.removeImage')}
            color="danger"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pick.error !== null && <Banner tone="danger" message={t('common.imageFailed')} />}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  picker: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  frame: {
    width: 72,
    height: 72,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyFrame: {
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
    backgroundColor: colors.tones.primary.tint,
  },
  filledFrame: {borderColor: colors.border, backgroundColor: FIXED_COLORS.paper},
  text: {flex: 1},
}));
