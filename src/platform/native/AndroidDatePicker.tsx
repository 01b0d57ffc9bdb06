import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {convertDateToDay} from '../../utils/calendar';
import type {DatePickerProps} from '../types';
import {getDateProps} from './getDateProps';

/** Uses the imperative API: the library's component reopens whenever a callback prop changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => props.onSelect(convertDateToDay(date)));
  const dismissPicker = useEffectEvent(() => props.onDismiss());
  const {day, minimumDay, maximumDay} = props;

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDateProps({day, minimumDay, maximumDay}),
      mode: 'date',
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [day, minimumDay, maximumDay]);

  return null;
}
