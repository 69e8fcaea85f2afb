export const time = {
  locale: 'en',
  justNow: 'just now',
  minutesAgo: '{{minutes}} min ago',
  hoursAgo: '{{hours}} h ago',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursMinutes: '{{hours}} h {{minutes}} min',
  short: { now: 'Now', minutes: '{{minutes}} min', hours: '{{hours}} h', datePattern: 'D MMM' },
  dateTimePattern: 'D MMM HH:mm',
  yearDateTimePattern: 'D MMM YYYY HH:mm',
};
