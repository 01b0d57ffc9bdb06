import type {ReactElement, ReactNode} from 'react';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';

interface CheckboxRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  trailing?: ReactNode;
}

export function CheckboxRow({isChecked, onChange, ...rowProps}: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'primary' : 'neutral'}
        />
      }
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
