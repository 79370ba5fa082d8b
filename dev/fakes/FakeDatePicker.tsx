import {
  ISO_DATE_FORMAT,
  type DatePickerProps,
} from '@furrow/mobile/adapters/datePicker/datePicker';
import { IconButton } from '@furrow/mobile/components/ui/IconButton';
import { MaxFontScaleContext, Text } from '@furrow/mobile/components/ui/Text';
import dayjs, { type Dayjs } from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Seven columns leave no room for larger labels. */
const MAX_FONT_SCALE = 1.3;
const COLUMN_STYLE = { width: '14.28%' } as const;

function DayButton({
  day,
  date,
  minimumDate = '',
  onChange,
}: DatePickerProps & { day: Dayjs }): ReactElement {
  const dayDate = day.format(ISO_DATE_FORMAT);
  const isSelected = dayDate === date;
  const isDisabled = dayDate < minimumDate;
  return (
    <Pressable
      role="button"
      aria-label={day.format('D MMMM YYYY')}
      disabled={isDisabled}
      onPress={() => onChange(dayDate)}
      style={COLUMN_STYLE}
      className={`items-center ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${isSelected ? 'bg-accent' : ''}`}
      >
        <Text color={isSelected ? 'background' : 'foreground'}>{day.date()}</Text>
      </View>
    </Pressable>
  );
}

/** An inline calendar like that of iOS, for the preview and Jest. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(dayjs(props.date).startOf('month'));
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View className="rounded-row bg-surface p-2">
        <View className="flex-row items-center pl-2">
          <Text variant="bodyBold" className="flex-1">
            {month.format('MMMM YYYY')}
          </Text>
          <IconButton
            icon="chevron-back"
            color="accent"
            label="Previous month"
            onPress={() => setMonth(month.subtract(1, 'month'))}
          />
          <IconButton
            icon="chevron-forward"
            color="accent"
            label="Next month"
            onPress={() => setMonth(month.add(1, 'month'))}
          />
        </View>
        <View className="flex-row flex-wrap gap-y-1">
          {WEEKDAY_NAMES.map((name) => (
            <Text key={name} variant="overline" style={COLUMN_STYLE} className="text-center">
              {name}
            </Text>
          ))}
          {WEEKDAY_NAMES.slice(0, month.day()).map((name) => (
            <View key={name} style={COLUMN_STYLE} />
          ))}
          {Array.from({ length: month.daysInMonth() }, (_, index) => (
            <DayButton key={index} {...props} day={month.add(index, 'day')} />
          ))}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}
