import type {ReactElement} from 'react';
import {AppText, type TextColor} from './AppText';

/** Returns `AF` for "Ahmad Fauzi" and `Ba` for "Bakwan", without splitting a surrogate pair. */
function getInitials(name: string): string {
  const [firstWord = [], secondWord] = name.split(' ').map(word => Array.from(word));
  const secondLetter = secondWord ? secondWord[0]?.toUpperCase() : firstWord[1];
  return [firstWord[0]?.toUpperCase(), secondLetter].join('');
}

interface InitialsProps {
  name: string;
  fontSize: number;
  color?: TextColor;
}

/** Stands in for a picture, so it has a fixed size and screen readers skip it. */
export function Initials({name, fontSize, color = 'primary'}: InitialsProps): ReactElement {
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      variant="title"
      color={color}
      style={{fontSize, lineHeight: fontSize * 1.3}}>
      {getInitials(name)}
    </AppText>
  );
}
