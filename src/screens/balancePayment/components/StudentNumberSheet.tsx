import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {AdminPasswordField} from '../../../components/AdminPasswordField';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {useServiceContext} from '../../../context/DataContext';
import {useAction} from '../../../hooks/useAction';
import {usePasswordFeedback} from '../../../hooks/usePasswordFeedback';
import {useVerifyAdminPassword} from '../../../hooks/useVerifyAdminPassword';
import type {Student} from '../../../models/entities';
import {findStudentByNumber} from '../../../services/studentService';

interface StudentNumberSheetProps {
  onFind: (student: Student) => void;
  onClose: () => void;
}

/** Asks for the admin password every time, even during an admin session, and opens no session. */
export function StudentNumberSheet({onFind, onClose}: StudentNumberSheetProps): ReactElement {
  const {t} = useTranslation();
  const {db} = useServiceContext();
  const verifyAdminPassword = useVerifyAdminPassword();
  const passwordRef = useRef<TextInput>(null);
  const [studentNo, setStudentNo] = useState('');
  const [password, setPassword] = useState('');
  const [unknownStudentNo, setUnknownStudentNo] = useState<string | null>(null);
  const find = useAction(async () => {
    await verifyAdminPassword(password);
    const student = await findStudentByNumber(db, studentNo);
    if (student) {
      onFind(student);
    } else {
      setUnknownStudentNo(studentNo);
    }
  });
  const feedback = usePasswordFeedback(find.error);
  const canSubmit = studentNo.trim() !== '' && password !== '' && !feedback.isLockedOut;

  return (
    <Sheet
      title={t('payment.typeStudentNo')}
      onClose={() => !find.isPending && onClose()}
      footer={
        <AppButton
          label={t('payment.findStudent')}
          isDisabled={!canSubmit}
          isLoading={find.isPending}
          onPress={find.run}
        />
      }>
      <AppText color="neutral">{t('payment.typeStudentNoMessage')}</AppText>
      <TextField
        label={t('payment.studentNo')}
        value={studentNo}
        onChangeText={setStudentNo}
        error={studentNo === unknownStudentNo ? t('payment.unknownStudentNo') : undefined}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <AdminPasswordField
        ref={passwordRef}
        feedback={feedback}
        value={password}
        onChangeText={setPassword}
        submitBehavior="submit"
        onSubmitEditing={() => canSubmit && find.run()}
      />
      <ErrorBanner error={feedback.otherError} />
    </Sheet>
  );
}
