export const time = {
  locale: 'ja',
  justNow: 'たった今',
  minutesAgo: '{{minutes}}分前',
  hoursAgo: '{{hours}}時間前',
  minutes: '{{minutes}}分',
  hours: '{{hours}}時間',
  hoursMinutes: '{{hours}}時間{{minutes}}分',
  short: { now: 'いま', minutes: '{{minutes}}分前', hours: '{{hours}}時間前', datePattern: 'M月D日' },
  dateTimePattern: 'M月D日 HH:mm',
  yearDateTimePattern: 'YYYY年M月D日 HH:mm',
};
