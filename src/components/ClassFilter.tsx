import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDataQuery} from '../hooks/useDataQuery';
import {listClassNames} from '../services/studentService';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';

interface ClassFilterProps {
  /** Null selects every class. */
  value: string | null;
  onChange: (className: string | null) => void;
}

/** Chips for the classes in use, or nothing when no student has a class. */
export function ClassFilter({value, onChange}: ClassFilterProps): ReactElement | null {
  const {t} = useTranslation();
  const {data: classNames = []} = useDataQuery(['classNames'], ({db}) => listClassNames(db));
  if (classNames.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <Chip label={t('common.all')} isSelected={value === null} onPress={() => onChange(null)} />
      {classNames.map(className => (
        <Chip
          key={className}
          label={className}
          isSelected={className === value}
          onPress={() => onChange(className)}
        />
      ))}
    </ChipRow>
  );
}
