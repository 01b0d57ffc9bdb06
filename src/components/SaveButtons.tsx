import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppButton} from './AppButton';

export type SaveIntent = 'close' | 'addAnother';

interface SaveButtonsProps {
  canAddAnother: boolean;
  isSaving: boolean;
  onSave: (intent: SaveIntent) => void;
}

/** One row on every screen size: stacked buttons would leave little room above the keyboard. */
export function SaveButtons({canAddAnother, isSaving, onSave}: SaveButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      {canAddAnother && (
        <AppButton
          label={t('common.saveAndAddAnother')}
          variant="tinted"
          isDisabled={isSaving}
          onPress={() => onSave('addAnother')}
          style={styles.addAnother}
        />
      )}
      <AppButton
        label={t('common.save')}
        isLoading={isSaving}
        onPress={() => onSave('close')}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  addAnother: {flexGrow: 1, flexShrink: 1},
  save: {flexGrow: 1},
});
