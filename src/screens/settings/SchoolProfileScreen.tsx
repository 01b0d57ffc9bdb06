import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function SchoolProfileScreen(): ReactElement {
  return <ScreenHeader title="SchoolProfile" />;
}
