import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {IconButton} from '../../../components/IconButton';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {createStylesHook} from '../../../context/ThemeContext';
import {useDataQuery} from '../../../hooks/useDataQuery';
import {useLayout} from '../../../hooks/useLayout';
import type {Student} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {hasStudentHistory} from '../../../services/studentService';
import {BUTTON_HEIGHT, RADII, SPACING} from '../../../theme/metrics';
import {ReplaceCardSheet} from './ReplaceCardSheet';
import {StudentRemovalSheet} from './StudentRemovalSheet';

/** The rarer actions expand in place: a menu sheet could not open another sheet on iOS. */
export function StudentActions({student}: {student: Student}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const {hasTwoColumns} = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openSheet, setOpenSheet] = useState<'replaceCard' | 'removal' | null>(null);
  const studentId = student.id;
  const {data: hasHistory = true} = useDataQuery(['hasStudentHistory', studentId], ({db}) =>
    hasStudentHistory(db, studentId),
  );
  const removalKind = hasHistory ? 'deactivate' : 'delete';
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <View style={styles.buttons}>
        <AppButton
          label={t('balance.topUp.title')}
          icon="add"
          variant="cash"
          isDisabled={!student.active}
          onPress={() => navigation.navigate('TopUp', {studentId})}
          style={styles.button}
        />
        <AppButton
          label={t('students.printCard')}
          icon="card-outline"
          variant="tinted"
          onPress={() => navigation.navigate('CardPrinting', {preselection: [studentId]})}
          style={styles.button}
        />
        {!hasTwoColumns && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
            label={t(isExpanded ? 'students.detail.fewer' : 'students.detail.more')}
            color="neutral"
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.moreButton}
          />
        )}
      </View>
      {(isExpanded || hasTwoColumns) && (
        <RowGroup>
          <ListRow
            leading={<IconSquare icon="swap-vertical" tone="warning" />}
            title={t('balance.adjustment.title')}
            subtitle={t('students.detail.adjustHint')}
            onPress={() => navigation.navigate('BalanceAdjustment', {studentId})}
          />
          <ListRow
            leading={<IconSquare icon="refresh" />}
            title={t('students.replaceCard.action')}
            subtitle={t('students.replaceCard.hint')}
            onPress={() => setOpenSheet('replaceCard')}
          />
          {(student.active || !hasHistory) && (
            <ListRow
              leading={<IconSquare icon="person-remove-outline" tone="danger" />}
              title={t(`students.${removalKind}.action`)}
              titleColor="danger"
              subtitle={t(`students.${removalKind}.hint`)}
              onPress={() => setOpenSheet('removal')}
            />
          )}
        </RowGroup>
      )}
      {openSheet === 'replaceCard' && <ReplaceCardSheet student={student} onClose={closeSheet} />}
      {openSheet === 'removal' && (
        <StudentRemovalSheet student={student} kind={removalKind} onClose={closeSheet} />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm, gap: SPACING.xs + 2},
  moreButton: {
    height: 'auto',
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADII.button,
    backgroundColor: colors.raised,
  },
}));
