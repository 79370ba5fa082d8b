import { COLORS } from '@furrow/theme';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { ISO_DATE_FORMAT, type DatePickerProps } from '../datePicker';

/** Day.js parses a date as local midnight. `new Date` would parse it as midnight in UTC. */
function toLocalDates({ date, minimumDate }: DatePickerProps): { value: Date; minimumDate?: Date } {
  return {
    value: dayjs(date).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
  };
}

function AndroidDateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toLocalDates(props),
      mode: 'date',
      onDismiss: props.onClose,
      onError: props.onClose,
      onValueChange(_event, selectedDate) {
        props.onChange(dayjs(selectedDate).format(ISO_DATE_FORMAT));
        props.onClose();
      },
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidDateDialog {...props} />;
  return (
    <DateTimePicker
      {...toLocalDates(props)}
      mode="date"
      display="inline"
      themeVariant="dark"
      accentColor={COLORS.accent}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, selectedDate) =>
        props.onChange(dayjs(selectedDate).format(ISO_DATE_FORMAT))
      }
    />
  );
}
