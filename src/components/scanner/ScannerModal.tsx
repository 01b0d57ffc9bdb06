import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CodeKind} from '../../platform/types';
import {AppModal} from '../AppModal';
import {Screen} from '../Screen';
import {ScreenHeader} from '../ScreenHeader';
import {CodeScanner} from './CodeScanner';

interface ScannerModalProps {
  title: string;
  hint: string;
  codeKinds: readonly CodeKind[];
  /** Why the last code was refused. Scanning continues. */
  error?: string;
  onScan: (code: string) => void;
  onClose: () => void;
}

/** A full-screen scanner that is open while mounted. */
export function ScannerModal({
  title,
  error,
  onClose,
  ...scannerProps
}: ScannerModalProps): ReactElement {
  const {t} = useTranslation();
  return (
    <AppModal onClose={onClose}>
      <Screen
        contentWidth="full"
        header={
          <ScreenHeader
            title={title}
            hasBackButton={false}
            action={{icon: 'close', label: t('common.close'), onPress: onClose}}
          />
        }>
        <CodeScanner
          {...scannerProps}
          feedback={error === undefined ? undefined : {tone: 'danger', title: error}}
        />
      </Screen>
    </AppModal>
  );
}
