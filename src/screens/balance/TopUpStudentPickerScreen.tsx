import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function TopUpStudentPickerScreen(): ReactElement {
  return <ScreenHeader title="TopUpStudentPicker" />;
}
