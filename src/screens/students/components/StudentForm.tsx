import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, type ReactElement} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FormField} from '../../../components/FormField';
import {RowGroup} from '../../../components/RowGroup';
import {SaveButtons, type SaveIntent} from '../../../components/SaveButtons';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {SwitchRow} from '../../../components/SwitchRow';
import {UnsavedChangesGuard} from '../../../components/UnsavedChangesGuard';
import {useFormAction} from '../../../hooks/useFormAction';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import type {Student} from '../../../models/entities';
import {DuplicateStudentNoError} from '../../../models/errors';
import {studentFormSchema} from '../../../models/schemas/student';
import {requiresNewCard} from '../../../services/cardRules';
import {createStudent, updateStudent} from '../../../services/studentService';
import {BalanceLeftBanner} from './BalanceLeftBanner';
import {ClassSuggestions} from './ClassSuggestions';

interface StudentFormProps {
  /** Null creates a student. */
  student: Student | null;
  initialClassName: string | null;
  /** True while the form stays visible after its save. */
  isSaved?: boolean;
  onSaved: (student: Student, intent: SaveIntent) => void;
}

export function StudentForm({
  student,
  initialClassName,
  isSaved = false,
  onSaved,
}: StudentFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(studentFormSchema),
    defaultValues: {
      studentNo: student?.studentNo ?? '',
      name: student?.name ?? '',
      className: initialClassName ?? '',
      active: student?.active ?? true,
    },
  });
  const {control, formState, setFocus, setValue} = form;
  const [studentNo, className] = useWatch({control, name: ['studentNo', 'className']});
  const {field: activeField} = useController({control, name: 'active'});

  const save = useFormAction(form, async (context, input, intent: SaveIntent) => {
    const savedStudent = student
      ? await updateStudent(context, student.id, input)
      : await createStudent(context, input);
    onSaved(savedStudent, intent);
  });
  const isDuplicate = save.error instanceof DuplicateStudentNoError;

  // Focusing scrolls the message into view.
  useEffect(() => {
    if (isDuplicate) {
      setFocus('studentNo');
    }
  }, [isDuplicate, setFocus]);

  return (
    <Screen
      header={
        <ScreenHeader title={t(student ? 'students.form.editTitle' : 'students.form.newTitle')} />
      }
      footer={
        <>
          {!isDuplicate && <ErrorBanner error={save.error} />}
          <SaveButtons canAddAnother={!student} isSaving={save.isPending} onSave={save.run} />
        </>
      }>
      <ScrollBody>
        <Card>
          <FormField
            control={control}
            name="studentNo"
            label={t('students.form.studentNo')}
            error={isDuplicate ? getErrorMessage(t, save.error) : undefined}
            autoFocus={!student}
            autoCapitalize="characters"
            keyboardType="numbers-and-punctuation"
            onChange={save.clearError}
            onNext={() => setFocus('name')}
          />
          {student && requiresNewCard(student, studentNo) && (
            <Banner
              tone="warning"
              title={t('students.form.numberChangedTitle')}
              message={t('students.form.numberChangedMessage')}
            />
          )}
          <FormField
            control={control}
            name="name"
            label={t('students.form.name')}
            autoCapitalize="words"
            onNext={() => setFocus('className')}
          />
          <FormField
            control={control}
            name="className"
            label={t('students.form.className')}
            autoCapitalize="words"
          />
          <ClassSuggestions
            typedText={className}
            onSelect={name =>
              setValue('className', name, {shouldDirty: true, shouldValidate: true})
            }
          />
        </Card>
        <RowGroup>
          <SwitchRow
            title={t('common.active')}
            subtitle={t('students.form.activeHint')}
            isOn={activeField.value}
            onChange={activeField.onChange}
          />
        </RowGroup>
        {student && !activeField.value && <BalanceLeftBanner balance={student.balance} />}
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isSaved} isSaving={save.isPending} />
    </Screen>
  );
}
