import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton, type ButtonVariant} from './AppButton';
import {AppText} from './AppText';
import {ButtonGroup} from './ButtonGroup';
import {ErrorBanner} from './ErrorBanner';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** The state of the confirmed action. */
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  onConfirm,
  onCancel,
  isPending = false,
  isConfirmDisabled,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={() => {
        if (!isPending) {
          onCancel();
        }
      }}
      footer={
        <ButtonGroup>
          <AppButton
            label={confirmLabel}
            variant={confirmVariant}
            isLoading={isPending}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <AppButton
            label={cancelLabel ?? t('common.cancel')}
            variant="tinted"
            isDisabled={isPending}
            onPress={onCancel}
          />
        </ButtonGroup>
      }>
      <AppText color="neutral">{message}</AppText>
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
