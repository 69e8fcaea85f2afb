import type { ReportReason } from '../../src/moderation/schemas.js';
import type { Congestion, OpenState } from '../../src/rest-areas/schemas.js';
import type { MemberKey } from './members.js';
import type { Scene } from './pictures/render-picture.js';

export interface RecentPost {
  minutesAgo: number;
  author: MemberKey;
  /** A post without one is a chat message. */
  status?: Congestion | OpenState;
  text?: string;
  photo?: Scene;
  likeCount?: number;
  comments?: [author: MemberKey, text: string][];
  reports?: [reporter: MemberKey, reason: ReportReason, note?: string][];
}

const HOUR_MINUTES = 60;

/** Oldest first. The texts suit any time of day. Oi westbound has no posts at all, to show the empty states. */
export const RECENT_POSTS: Record<string, RecentPost[]> = {
  daikoku: [
    {
      minutesAgo: 29 * HOUR_MINUTES,
      author: 'haru',
      text: 'ベイブリッジがきれいに見えます',
      photo: { backdrop: 'cableStayedBridge', occupancy: 0.5 },
      likeCount: 9,
    },
    {
      minutesAgo: 18 * HOUR_MINUTES,
      author: 'mio',
      text: 'Worth the drive, every time.',
      photo: { backdrop: 'junction', occupancy: 0.85 },
      likeCount: 10,
    },
    {
      minutesAgo: 5 * HOUR_MINUTES,
      author: 'kenta',
      status: 'normal',
      text: '奥のほうはまだ余裕あります',
      photo: { backdrop: 'junction', occupancy: 0.5 },
      likeCount: 3,
    },
    {
      minutesAgo: 170,
      author: 'spammer',
      text: 'CHEAP WHEELS!!! 80% off, today only. Message me for the link',
      reports: [
        ['alex', 'spam'],
        ['haru', 'spam', '同じ宣伝を何度も投稿しています'],
        ['emma', 'spam', 'Posted in every room'],
      ],
    },
    {
      minutesAgo: 96,
      author: 'emma',
      text: 'First time here. Can I get in from the Yokohama side?',
      likeCount: 1,
      comments: [
        ['alex', 'Yes, take the Bay Bridge and follow the PA signs down the loop.'],
        ['emma', 'Made it, thanks!'],
      ],
    },
    { minutesAgo: 74, author: 'taka', status: 'crowded', text: '急に増えてきました', likeCount: 2 },
    {
      minutesAgo: 47,
      author: 'ryo',
      text: '旧車のグループが入ってきた。ハコスカもいます！',
      likeCount: 7,
      comments: [['sho', 'いいなあ、今から向かいます']],
    },
    { minutesAgo: 27, author: 'sam', status: 'crowded', text: 'A few spaces left near the shops.', likeCount: 2 },
    {
      minutesAgo: 24,
      author: 'haru',
      status: 'full',
      text: '小型はもう埋まりました',
      photo: { backdrop: 'cableStayedBridge', occupancy: 1 },
      likeCount: 5,
    },
    {
      minutesAgo: 17,
      author: 'mio',
      text: 'Leaving Tokyo now. Is it still worth coming?',
      likeCount: 1,
      comments: [
        ['alex', 'Expect about 15 minutes in the queue.'],
        ['yuki', 'Oi eastbound is open if you want to wait it out.'],
        ['mio', 'Good idea, thanks both!'],
      ],
    },
    { minutesAgo: 12, author: 'kenta', status: 'full', text: '入口で10分くらい待ちました', likeCount: 4 },
    {
      minutesAgo: 8,
      author: 'alex',
      status: 'full',
      text: 'Queue is back to the loop.',
      photo: { backdrop: 'junction', occupancy: 1 },
      likeCount: 10,
      comments: [
        ['nana', '情報ありがとうございます！'],
        ['leo', 'Turning back, thanks for the heads-up.'],
      ],
    },
    { minutesAgo: 5, author: 'sho', text: 'パトカーはまだ来てないです', likeCount: 3 },
    { minutesAgo: 3, author: 'mio', text: 'Thanks all, I will stop at Oi first 🚗', likeCount: 2 },
    { minutesAgo: 1, author: 'yuki', status: 'full' },
  ],
  umihotaru: [
    {
      minutesAgo: 22 * HOUR_MINUTES,
      author: 'kenta',
      text: '富士山が見えました🗻',
      photo: { backdrop: 'bay', occupancy: 0.45 },
      likeCount: 10,
      comments: [['mio', 'Beautiful!']],
    },
    {
      minutesAgo: 140,
      author: 'troll',
      text: '白いミニバンの運転手、下手すぎ。免許返納しろ',
      reports: [
        ['nana', 'offensive'],
        ['gen', 'offensive', '特定の人への悪口です'],
      ],
    },
    { minutesAgo: 63, author: 'nana', text: 'デッキは風が強いので上着があると安心です', likeCount: 6 },
    { minutesAgo: 33, author: 'leo', status: 'crowded', text: 'Slow on the ramp, but it keeps moving.', likeCount: 2 },
    {
      minutesAgo: 14,
      author: 'nana',
      status: 'crowded',
      text: '川崎方面は5分待ちくらい',
      photo: { backdrop: 'bay', occupancy: 0.85 },
      likeCount: 4,
    },
  ],
  'tatsumi-1': [
    {
      minutesAgo: 20 * HOUR_MINUTES,
      author: 'sho',
      text: 'ここからの景色がいちばん好き',
      photo: { backdrop: 'skyline', occupancy: 0.7 },
      likeCount: 8,
    },
    { minutesAgo: 68, author: 'ryo', status: 'full', text: '通路まで並んでます', likeCount: 2 },
    { minutesAgo: 31, author: 'leo', text: 'Two patrol cars just pulled in.', likeCount: 3 },
    {
      minutesAgo: 22,
      author: 'taka',
      status: 'closed',
      text: '閉鎖されました。入口にパイロンあり',
      photo: { backdrop: 'skyline', occupancy: 'closed' },
      likeCount: 9,
      comments: [
        ['kenta', '第二は入れますか？'],
        ['taka', '第二は開いてました'],
      ],
    },
    { minutesAgo: 11, author: 'kenta', text: '了解です、芝浦に回ります', likeCount: 1 },
    { minutesAgo: 2, author: 'sam', status: 'closed', text: 'Still coned off.' },
  ],
  'tatsumi-2': [
    {
      minutesAgo: 9 * HOUR_MINUTES,
      author: 'yuki',
      text: 'Quiet spot for a coffee.',
      photo: { backdrop: 'skyline', occupancy: 0.35 },
      likeCount: 3,
    },
    {
      minutesAgo: 16,
      author: 'ryo',
      status: 'normal',
      text: '第一から流れてきてますが、まだ停められます',
      likeCount: 5,
    },
  ],
  shibaura: [
    {
      minutesAgo: 155,
      author: 'troll',
      text: '芝浦は今月いっぱい閉鎖らしいよ',
      reports: [['sam', 'falseInformation', 'I am parked here right now']],
    },
    {
      minutesAgo: 52,
      author: 'emma',
      text: 'Does this one have vending machines?',
      comments: [['gen', 'ありますよ。トイレもきれいです']],
    },
    { minutesAgo: 38, author: 'gen', status: 'empty' },
    {
      minutesAgo: 6,
      author: 'mio',
      status: 'normal',
      text: 'Plenty of room, and a great view of the bridge.',
      photo: { backdrop: 'suspensionBridge', occupancy: 0.45 },
      likeCount: 6,
    },
  ],
  hakozaki: [
    { minutesAgo: 200, author: 'sam', text: 'The entrance is easy to miss. Keep left in the rotary.', likeCount: 4 },
    { minutesAgo: 185, author: 'gen', status: 'crowded', text: '残り2台くらい', likeCount: 1 },
  ],
  'oi-eastbound': [
    {
      minutesAgo: 6 * HOUR_MINUTES,
      author: 'leo',
      text: 'Short break before the tunnel.',
      photo: { backdrop: 'cableStayedBridge', occupancy: 0.4 },
      likeCount: 2,
    },
    { minutesAgo: 18, author: 'yuki', status: 'empty', text: 'Park anywhere.', likeCount: 3 },
  ],
  'heiwajima-inbound': [
    { minutesAgo: 41, author: 'kenta', status: 'normal' },
    {
      minutesAgo: 11,
      author: 'gen',
      status: 'crowded',
      text: '大型は満車、小型はあと少し',
      photo: { backdrop: 'junction', occupancy: 0.8 },
      likeCount: 3,
    },
  ],
  'heiwajima-outbound': [
    {
      minutesAgo: 14 * HOUR_MINUTES,
      author: 'nana',
      text: '羽田に行く前にひと休み',
      photo: { backdrop: 'suspensionBridge', occupancy: 0.3 },
      likeCount: 2,
    },
    { minutesAgo: 26, author: 'taka', status: 'normal', text: 'すんなり入れました', likeCount: 1 },
  ],
};
