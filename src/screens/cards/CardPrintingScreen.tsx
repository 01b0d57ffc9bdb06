import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function CardPrintingScreen(): ReactElement {
  return <ScreenHeader title="CardPrinting" />;
}
