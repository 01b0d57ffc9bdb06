import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function StudentFormScreen(): ReactElement {
  return <ScreenHeader title="StudentForm" />;
}
