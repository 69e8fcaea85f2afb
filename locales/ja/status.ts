export const status = {
  open: '空き',
  crowded: '混雑',
  full: '満車',
  closed: '閉鎖',
  unknown: '不明',
  report: { empty: 'ガラガラ', normal: '普通', crowded: '混雑', full: '満車', open: '開放中', closed: '閉鎖中' },
  source_other: '直近{{minutes}}分に{{count}}件の報告',
  noRecentReports: '最近の報告なし',
  lastKnown: '古い情報です',
};
