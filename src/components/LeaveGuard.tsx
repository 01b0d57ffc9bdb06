import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useContext, useState, type ReactElement} from 'react';
import {CoverContext} from '../context/CoverContext';
import {ConfirmSheet} from './ConfirmSheet';

interface LeaveGuardProps {
  isEnabled: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** While enabled, asks a question before the user leaves the screen. */
export function LeaveGuard({isEnabled, ...question}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A covered screen shows no modal, and must not trap a cashier at the password prompt.
  const isCovered = useContext(CoverContext);
  usePreventRemove(isEnabled && !isCovered, ({data}) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmSheet
      {...question}
      confirmVariant="destructive"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
