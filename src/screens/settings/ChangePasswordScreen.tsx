import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function ChangePasswordScreen(): ReactElement {
  return <ScreenHeader title="ChangePassword" />;
}
