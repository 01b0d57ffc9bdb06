import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import type {PaymentMethod} from '../../../models/entities';
import {METHOD_ICONS} from '../paymentMethods';
import {FilterButton} from './FilterButton';

const OPTIONS = [null, 'cash', 'balance'] as const;
const ALL_METHODS_ICON = {icon: 'layers-outline', tone: 'neutral'} as const;

interface MethodFilterProps {
  /** Null selects every method. */
  method: PaymentMethod | null;
  onChange: (method: PaymentMethod | null) => void;
}

export function MethodFilter({method, onChange}: MethodFilterProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getOptionLabel(option: PaymentMethod | null): string {
    return option === null ? t('history.allMethods') : t(`common.${option}`);
  }

  function selectOption(option: PaymentMethod | null): void {
    onChange(option);
    setIsSheetOpen(false);
  }

  return (
    <>
      <FilterButton
        label={t('history.method')}
        value={getOptionLabel(method)}
        isHighlighted={method !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('history.method')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup">
            {OPTIONS.map(option => (
              <ListRow
                key={String(option)}
                role="radio"
                aria-checked={option === method}
                title={getOptionLabel(option)}
                leading={<IconSquare {...(option ? METHOD_ICONS[option] : ALL_METHODS_ICON)} />}
                trailing={
                  option === method && <Icon name="checkmark-circle" size={24} color="primary" />
                }
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
