import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {SearchField} from '../../../components/SearchField';
import {useLayout} from '../../../hooks/useLayout';
import type {Student} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {SPACING} from '../../../theme/metrics';
import {describeCardOutput} from '../describeCardOutput';
import {useStudentSelection, type Preselection} from '../useStudentSelection';
import {CardPreview} from './CardPreview';
import {StudentChecklist} from './StudentChecklist';

function NoStudentsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen header={<ScreenHeader title={t('cards.title')} />}>
      <ScrollBody>
        <EmptyState
          icon="card-outline"
          title={t('cards.emptyTitle')}
          message={t('cards.emptyMessage')}
          action={{
            label: t('cards.addStudent'),
            icon: 'add',
            onPress: () => navigation.navigate('StudentForm'),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}

function PrintAction({cardCount, onPress}: {cardCount: number; onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const isEmpty = cardCount === 0;
  return (
    <>
      <AppText
        aria-live="polite"
        variant={isEmpty ? 'body' : 'bodyStrong'}
        color={isEmpty ? 'neutral' : 'text'}
        align="center">
        {isEmpty ? t('cards.nothingSelected') : describeCardOutput(t, cardCount)}
      </AppText>
      <AppButton
        label={t('cards.print')}
        icon="print-outline"
        isDisabled={isEmpty}
        onPress={onPress}
      />
    </>
  );
}

interface CardPickerProps {
  students: readonly Student[];
  preselection: Preselection;
}

export function CardPicker({students, preselection}: CardPickerProps): ReactElement {
  const {t} = useTranslation();
  const {hasTwoColumns, isTablet, isPhoneLandscape} = useLayout();
  const navigation = useRootNavigation();
  const selection = useStudentSelection(students, preselection);
  const [query, setQuery] = useState('');
  const {candidates, selectedStudents} = selection;

  const previewedStudent = selectedStudents[0] ?? candidates[0];
  if (previewedStudent === undefined) {
    return <NoStudentsScreen />;
  }

  function startExport(): void {
    Keyboard.dismiss();
    navigation.navigate('CardExport', {students: selectedStudents});
  }

  const preview = <CardPreview student={previewedStudent} />;
  const printAction = <PrintAction cardCount={selectedStudents.length} onPress={startExport} />;
  const header = (
    <ScreenHeader title={t('cards.title')}>
      <SearchField placeholder={t('cards.search')} value={query} onChangeText={setQuery} />
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={!hasTwoColumns && printAction} contentWidth="wide">
      <View style={styles.columns}>
        <View style={styles.column}>
          <StudentChecklist
            selection={selection}
            query={query}
            onClearQuery={() => setQuery('')}
            // During a search, the keyboard leaves room for the results only.
            preview={!hasTwoColumns && query === '' && preview}
          />
        </View>
        {isTablet && (
          <View style={styles.column}>
            <Card style={styles.panel}>
              {preview}
              <Divider />
              {printAction}
            </Card>
          </View>
        )}
        {isPhoneLandscape && (
          <View style={styles.column}>
            <ScrollBody isCentered>{preview}</ScrollBody>
            <View style={styles.action}>{printAction}</View>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
  panel: {marginTop: SPACING.lg, marginRight: SPACING.lg, paddingTop: SPACING.xl},
  action: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.sm},
});
