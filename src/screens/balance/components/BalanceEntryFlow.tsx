import {useState, type ComponentType, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../../components/QueryScreen';
import {useStudent} from '../../../hooks/useStudent';
import type {BalanceEntry, Student} from '../../../models/entities';
import {BalanceEntrySuccess} from './BalanceEntrySuccess';
import type {BalanceEntryKind} from './BalanceFormLayout';

export interface BalanceFormProps {
  student: Student;
  onRecorded: (entry: BalanceEntry) => void;
}

interface BalanceEntryFlowProps {
  kind: BalanceEntryKind;
  studentId: number;
  form: ComponentType<BalanceFormProps>;
}

/** Loads the student, shows `form`, and replaces it with the result once an entry is recorded. */
export function BalanceEntryFlow({
  kind,
  studentId,
  form: Form,
}: BalanceEntryFlowProps): ReactElement {
  const {t} = useTranslation();
  const query = useStudent(studentId);
  const [entry, setEntry] = useState<BalanceEntry | null>(null);
  return (
    <QueryScreen title={t(`balance.${kind}.title`)} query={query}>
      {student =>
        entry ? (
          <BalanceEntrySuccess kind={kind} student={student} entry={entry} />
        ) : (
          <Form student={student} onRecorded={setEntry} />
        )
      }
    </QueryScreen>
  );
}
