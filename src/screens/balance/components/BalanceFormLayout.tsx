import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {UnsavedChangesGuard} from '../../../components/UnsavedChangesGuard';
import type {Action} from '../../../hooks/useAction';
import {useLayout} from '../../../hooks/useLayout';
import type {Student} from '../../../models/entities';
import {InsufficientBalanceError} from '../../../models/errors';
import {StudentRow} from '../../students/components/StudentRow';
import {BalancePreview} from './BalancePreview';
import {LandscapeColumns} from './LandscapeColumns';

/** A key of the `balance` translations. */
export type BalanceEntryKind = 'topUp' | 'adjustment';

interface BalanceFormLayoutProps {
  kind: BalanceEntryKind;
  student: Student;
  /** The signed amount, or null while it is missing or refused. */
  amount: number | null;
  save: Action<[]>;
  hasChanges: boolean;
  isConfirmDisabled?: boolean;
  children: ReactNode;
}

export function BalanceFormLayout({
  kind,
  student,
  amount,
  save,
  hasChanges,
  isConfirmDisabled,
  children,
}: BalanceFormLayoutProps): ReactElement {
  const {t} = useTranslation();
  const {isPhoneLandscape} = useLayout();
  const isShownAtField = save.error instanceof InsufficientBalanceError;
  return (
    <Screen
      contentWidth={isPhoneLandscape ? 'wide' : 'form'}
      header={<ScreenHeader title={t(`balance.${kind}.title`)} />}
      footer={
        <>
          {!isShownAtField && <ErrorBanner error={save.error} />}
          <BalancePreview balance={amount === null ? null : student.balance + amount}>
            <AppButton
              label={t(`balance.${kind}.confirm`)}
              icon="checkmark-circle"
              variant={kind === 'topUp' ? 'cash' : 'primary'}
              isDisabled={isConfirmDisabled}
              isLoading={save.isPending}
              onPress={save.run}
            />
          </BalancePreview>
        </>
      }>
      <ScrollBody>
        <LandscapeColumns
          first={
            <RowGroup>
              <StudentRow student={student} />
            </RowGroup>
          }
          second={children}
        />
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={hasChanges} isSaving={save.isPending} />
    </Screen>
  );
}
