import type {ReactElement} from 'react';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useDataQuery} from '../../../hooks/useDataQuery';
import {listClassNames} from '../../../services/studentService';
import {createSearchKey} from '../../../utils/search';

interface ClassSuggestionsProps {
  typedText: string;
  onSelect: (className: string) => void;
}

/** The classes in use that contain `typedText`, or all of them once it names a class. */
export function ClassSuggestions({
  typedText,
  onSelect,
}: ClassSuggestionsProps): ReactElement | null {
  const {data: classNames = []} = useDataQuery(['classNames'], ({db}) => listClassNames(db));
  const typedKey = createSearchKey(typedText);
  const selectedClassName = classNames.find(className => createSearchKey(className) === typedKey);
  const suggestions = selectedClassName
    ? classNames
    : classNames.filter(className => createSearchKey(className).includes(typedKey));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {suggestions.map(className => (
        <Chip
          key={className}
          label={className}
          isSelected={className === selectedClassName}
          onPress={() => onSelect(className)}
        />
      ))}
    </ChipRow>
  );
}
