import type { RestAreaRecord } from '../rest-areas/schemas.js';
import type { Language } from '../users/schemas.js';
import type { KnownStatus } from './alert-rules.js';

export interface AlertText {
  title: string;
  body: string;
}

type TextByStatus = Record<KnownStatus, (name: string) => AlertText>;

const ENGLISH_TEXT: TextByStatus = {
  closed: (name) => ({
    title: `${name} is closed`,
    body: 'Reported by drivers. Check official sources before you go.',
  }),
  full: (name) => ({ title: `${name} is full`, body: 'Drivers report no spaces. Tap to see what is open nearby.' }),
  crowded: (name) => ({ title: `${name} is open again`, body: 'Drivers report that it is still crowded.' }),
  open: (name) => ({ title: `${name} is open again`, body: 'Drivers report free spaces.' }),
};

const JAPANESE_TEXT: TextByStatus = {
  closed: (name) => ({ title: `${name}は閉鎖中です`, body: '閉鎖の投稿がありました。公式情報もご確認ください。' }),
  full: (name) => ({
    title: `${name}は満車です`,
    body: '満車の投稿がありました。タップして近くの空きを確認できます。',
  }),
  crowded: (name) => ({ title: `${name}に入れるようになりました`, body: 'まだ混雑しているとの投稿があります。' }),
  open: (name) => ({ title: `${name}に空きが出ました`, body: '駐車できるとの投稿がありました。' }),
};

export function composeAlertText(
  restArea: Pick<RestAreaRecord, 'name' | 'nameJa'>,
  status: KnownStatus,
  language: Language,
): AlertText {
  return language === 'ja' ? JAPANESE_TEXT[status](restArea.nameJa) : ENGLISH_TEXT[status](restArea.name);
}
