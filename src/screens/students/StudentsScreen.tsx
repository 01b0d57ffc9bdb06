import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function StudentsScreen(): ReactElement {
  return <ScreenHeader title="Students" />;
}
