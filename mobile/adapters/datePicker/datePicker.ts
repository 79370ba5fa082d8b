import type { ComponentType } from 'react';

/** The Day.js format of every date in `DatePickerProps`. */
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export interface DatePickerProps {
  date: string;
  minimumDate?: string;
  onChange: (date: string) => void;
  /** Called when a dialog has closed. An inline calendar stays until it is unmounted. */
  onClose: () => void;
}

/** Open while it is mounted: as an inline calendar on iOS, and as a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
