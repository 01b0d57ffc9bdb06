import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useServiceContext} from '../context/DataContext';
import {usePlatform} from '../context/PlatformContext';
import type {PdfContext} from '../services/pdf/pdfExport';
import {useFormatter} from './useFormatter';

/** The context of the exports in `services/pdf/`, in the current language. */
export function usePdfContext(): PdfContext {
  const context = useServiceContext();
  const {pdf} = usePlatform();
  const {t} = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => ({...context, pdf, t, formatter}), [context, pdf, t, formatter]);
}
