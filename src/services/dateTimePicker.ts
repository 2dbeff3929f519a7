import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  /** The part of `value` that the user changes; the other part is kept. */
  mode: 'date' | 'time';
  title: string;
  value: Date;
  /** An IANA name. Defaults to the device's time zone. */
  timeZone?: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that is open while mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
