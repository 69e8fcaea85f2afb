import dayjs from 'dayjs';

// The native pickers edit a Date in the phone's time zone. No zone changes its offset on this day.
const REFERENCE_DATE = '2020-01-15';

export function parseTime(time: string): Date {
  return dayjs(`${REFERENCE_DATE}T${time}`).toDate();
}

export function formatTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}
