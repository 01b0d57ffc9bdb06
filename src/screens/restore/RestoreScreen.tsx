import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {FileRestore} from './components/FileRestore';
import {UndoRestore} from './components/UndoRestore';

/** Also opens while no data is open, so nothing here may call `useServiceContext`. */
export function RestoreScreen({route}: RootScreenProps<'Restore'>): ReactElement {
  return route.params.source === 'file' ? <FileRestore /> : <UndoRestore />;
}
