export const status = {
  open: 'Open',
  crowded: 'Crowded',
  full: 'Full',
  closed: 'Closed',
  unknown: 'Unknown',
  report: { empty: 'Empty', normal: 'Normal', crowded: 'Crowded', full: 'Full', open: 'Open', closed: 'Closed' },
  source_one: '{{count}} report in {{minutes}} min',
  source_other: '{{count}} reports in {{minutes}} min',
  noRecentReports: 'No recent reports',
  lastKnown: 'Last known',
};
