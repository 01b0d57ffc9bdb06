import {useTranslation} from 'react-i18next';
import {createFormatter, type Formatter} from '../utils/format';

const FORMATTERS = {id: createFormatter('id'), en: createFormatter('en')};

export function useFormatter(): Formatter {
  const {i18n} = useTranslation();
  return i18n.language === 'id' ? FORMATTERS.id : FORMATTERS.en;
}
