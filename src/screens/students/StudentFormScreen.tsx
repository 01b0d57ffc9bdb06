import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {QueryScreen} from '../../components/QueryScreen';
import type {SaveIntent} from '../../components/SaveButtons';
import {useShowToast} from '../../context/ToastContext';
import {useStudent} from '../../hooks/useStudent';
import type {Student} from '../../models/entities';
import type {RootScreenProps} from '../../navigation/routes';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {requiresNewCard} from '../../services/cardRules';
import {getNewCardOffer} from './getNewCardOffer';
import {StudentForm} from './components/StudentForm';

function StudentCreation(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const [previousStudent, setPreviousStudent] = useState<Student | null>(null);

  function finishStudent(student: Student, intent: SaveIntent): void {
    showToast(t('students.form.saved', {name: student.name}));
    if (intent === 'addAnother') {
      setPreviousStudent(student);
    } else {
      navigation.replace('StudentDetail', {studentId: student.id});
    }
  }

  return (
    <StudentForm
      key={previousStudent?.id}
      student={null}
      initialClassName={previousStudent?.className ?? null}
      onSaved={finishStudent}
    />
  );
}

function StudentEditing({student}: {student: Student}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const [isOfferingCard, setIsOfferingCard] = useState(false);

  function finishStudent({name, studentNo}: Student): void {
    if (requiresNewCard(student, studentNo)) {
      setIsOfferingCard(true);
    } else {
      showToast(t('students.form.saved', {name}));
      navigation.goBack();
    }
  }

  return (
    <>
      <StudentForm
        student={student}
        initialClassName={student.className}
        isSaved={isOfferingCard}
        onSaved={finishStudent}
      />
      {isOfferingCard && (
        <ConfirmSheet
          {...getNewCardOffer(t, student)}
          onConfirm={() => navigation.replace('CardPrinting', {preselection: [student.id]})}
          onCancel={navigation.goBack}
        />
      )}
    </>
  );
}

function StudentLoader({studentId}: {studentId: number}): ReactElement {
  const {t} = useTranslation();
  const query = useStudent(studentId);
  return (
    <QueryScreen title={t('students.form.editTitle')} query={query}>
      {student => <StudentEditing student={student} />}
    </QueryScreen>
  );
}

export function StudentFormScreen({route}: RootScreenProps<'StudentForm'>): ReactElement {
  return route.params ? <StudentLoader studentId={route.params.studentId} /> : <StudentCreation />;
}
