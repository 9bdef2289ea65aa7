import type { LocalDateTime } from '@hiking/domain/meetup';
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  /** The part of `value` that the user changes. */
  mode: 'date' | 'time';
  title: string;
  /** The wall-clock time in `timeZone`, whatever the zone of the device. */
  value: LocalDateTime;
  timeZone: string;
  /** In `date` mode, the days outside these two instants are disabled. */
  minTimeMs: number;
  maxTimeMs: number;
  onConfirm: (value: LocalDateTime) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
