import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServiceContext} from '../context/DataContext';
import {usePlatform} from '../context/PlatformContext';
import {useAction} from '../hooks/useAction';
import {getErrorMessage} from '../i18n/getErrorMessage';
import type {CodeKind} from '../platform/types';
import type {ServiceContext} from '../services/serviceContext';
import {ScannerModal} from './scanner/ScannerModal';

export interface Lookup<Item> {
  title: string;
  hint: string;
  codeKinds: readonly CodeKind[];
  /** A rejection shows its own message, and null shows `notFoundMessage`. */
  findItem: (context: ServiceContext, code: string) => Promise<Item | null>;
  notFoundMessage: string;
}

interface LookupScannerProps<Item> extends Lookup<Item> {
  onFound: (item: Item) => void;
  onClose: () => void;
}

/** Scans until a code identifies an item, and explains each code that does not. */
export function LookupScanner<Item>({
  findItem,
  notFoundMessage,
  onFound,
  ...scannerProps
}: LookupScannerProps<Item>): ReactElement {
  const {t} = useTranslation();
  const {haptics} = usePlatform();
  const context = useServiceContext();
  const [refusalMessage, setRefusalMessage] = useState<string>();

  function refuseCode(message: string): void {
    haptics.triggerFeedback('warning');
    setRefusalMessage(message);
  }

  const lookup = useAction(async (code: string) => {
    try {
      const item = await findItem(context, code);
      if (item === null) {
        refuseCode(notFoundMessage);
      } else {
        haptics.triggerFeedback('success');
        onFound(item);
      }
    } catch (error) {
      refuseCode(getErrorMessage(t, error));
    }
  });

  return <ScannerModal {...scannerProps} error={refusalMessage} onScan={lookup.run} />;
}
