import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function SetupWizardScreen(): ReactElement {
  return <ScreenHeader title="SetupWizard" />;
}
