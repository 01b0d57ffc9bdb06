import {useCallback, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Toast, type ToastProps} from '../components/Toast';
import type {Tone} from '../theme/colors';
import {createRequiredContext} from './createRequiredContext';

const TOAST_DURATION_MILLISECONDS = 3_000;

type ShowToast = (message: string, tone?: Tone) => void;

const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');

export {useShowToast};

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({message, tone}),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
