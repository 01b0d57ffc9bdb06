import type {ComponentProps, ReactElement} from 'react';
import {Columns} from '../../../components/Columns';
import {useLayout} from '../../../hooks/useLayout';

/** Side by side only on a phone in landscape. A tablet has the height to stack. */
export function LandscapeColumns({first, second}: ComponentProps<typeof Columns>): ReactElement {
  const {isPhoneLandscape} = useLayout();
  return isPhoneLandscape ? (
    <Columns first={first} second={second} />
  ) : (
    <>
      {first}
      {second}
    </>
  );
}
