import { randomInt } from 'node:crypto';
import { ApiError } from '../common/errors.js';
import { isInFuture } from '../common/time.js';
import { getMediaUrl } from '../media/urls.js';
import type { Author, Language, Role, User } from './schemas.js';

export interface AuthorRecord {
  id: string;
  nickname: string;
  avatarId: string | null;
}

export interface UserRecord extends AuthorRecord {
  role: Role;
  language: Language;
  restrictedUntil: Date | null;
  isPermanentlyRestricted: boolean;
  premiumUntil: Date | null;
  subscriptionEndsAt: Date | null;
  nextRewardAt: Date | null;
  createdAt: Date;
}

const NICKNAME_PREFIXES: Record<Language, string> = { en: 'Driver ', ja: 'ドライバー' };

export function generateNickname(language: Language): string {
  return `${NICKNAME_PREFIXES[language]}${randomInt(1000, 10_000)}`;
}

export function toAuthor({ id, nickname, avatarId }: AuthorRecord): Author {
  return { id, nickname, avatarUrl: avatarId && getMediaUrl(avatarId) };
}

function formatIfInFuture(time: Date | null, now: Date): string | null {
  return isInFuture(time, now) ? time.toISOString() : null;
}

export function toUser(user: UserRecord, now: Date): User {
  return {
    ...toAuthor(user),
    role: user.role,
    language: user.language,
    restrictedUntil: formatIfInFuture(user.restrictedUntil, now),
    isPermanentlyRestricted: user.isPermanentlyRestricted,
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    subscriptionActive: isInFuture(user.subscriptionEndsAt, now),
    nextRewardAt: formatIfInFuture(user.nextRewardAt, now),
    createdAt: user.createdAt.toISOString(),
  };
}

export function assertNotRestricted(user: UserRecord, now: Date): void {
  if (user.isPermanentlyRestricted) {
    throw new ApiError('RESTRICTED', 'the account is restricted permanently', { restrictedUntil: null });
  }
  const restrictedUntil = formatIfInFuture(user.restrictedUntil, now);
  if (restrictedUntil) {
    throw new ApiError('RESTRICTED', `the account is restricted until ${restrictedUntil}`, { restrictedUntil });
  }
}
