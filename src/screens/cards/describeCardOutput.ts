import type {TFunction} from 'i18next';
import {countCardOutput} from '../../services/pdf/cardPdfs';

/** Returns `15 cards · 2 pages`, followed by the number of files when there are several. */
export function describeCardOutput(t: TFunction, cardCount: number): string {
  const {pageCount, fileCount} = countCardOutput(cardCount);
  const parts = [
    t('cards.cardCount', {count: cardCount}),
    t('cards.pageCount', {count: pageCount}),
  ];
  if (fileCount > 1) {
    parts.push(t('cards.fileCount', {count: fileCount}));
  }
  return parts.join(' · ');
}
