import type { Language } from '../../src/users/schemas.js';

/** Each member signs in with the ID token `dev:<key>`. */
export const SAMPLE_MEMBERS = {
  mio: { nickname: 'Mio', language: 'en' },
  kenta: { nickname: 'Kenta', language: 'ja' },
  alex: { nickname: 'Alex R34', language: 'en' },
  haru: { nickname: 'はるロードスター', language: 'ja' },
  sam: { nickname: 'Sam', language: 'en' },
  taka: { nickname: '湾岸のタカ', language: 'ja' },
  yuki: { nickname: 'Yuki', language: 'en' },
  gen: { nickname: 'トラック源さん', language: 'ja' },
  emma: { nickname: 'Emma', language: 'en' },
  ryo: { nickname: 'りょう86', language: 'ja' },
  nana: { nickname: 'ななみ', language: 'ja' },
  leo: { nickname: 'Leo', language: 'en' },
  sho: { nickname: 'しょうFD', language: 'ja' },
  spammer: { nickname: 'WheelDeals24', language: 'en' },
  troll: { nickname: '名無しの走り屋', language: 'ja' },
} as const satisfies Record<string, { nickname: string; language: Language }>;

export type MemberKey = keyof typeof SAMPLE_MEMBERS;
export type MemberIds = Record<MemberKey, string>;

/** The authors of the history and of the likes. Mio and Kenta are excluded, so that their own lists are short. */
export const REGULAR_MEMBERS: MemberKey[] = [
  'alex',
  'haru',
  'sam',
  'taka',
  'yuki',
  'gen',
  'emma',
  'ryo',
  'nana',
  'leo',
  'sho',
];

export const REST_AREAS_FOLLOWED_BY_MIO = ['daikoku', 'tatsumi-1'];
