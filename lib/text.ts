import type { TFunction } from 'i18next';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { string, type StringSchema } from 'yup';

export interface TextLimits {
  minLength: number;
  maxLength: number;
}

/** In grapheme clusters after trimming, as the server counts them. */
export const TEXT_LIMITS = {
  nickname: { minLength: 2, maxLength: 20 },
  statusNote: { minLength: 0, maxLength: 200 },
  reportNote: { minLength: 0, maxLength: 200 },
  comment: { minLength: 1, maxLength: 300 },
  message: { minLength: 0, maxLength: 500 },
} as const satisfies Record<string, TextLimits>;

const BLANK_PATTERN = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Counts the grapheme clusters of the trimmed text. Text without a visible character counts as 0. */
export function countCharacters(text: string): number {
  return BLANK_PATTERN.test(text) ? 0 : countGraphemes(text.trim());
}

export function getInitial(name: string): string {
  const [initial = ''] = splitGraphemes(name);
  return initial.toUpperCase();
}

/** `author` is null for a deleted account. */
export function formatAuthorName(author: { nickname: string } | null, t: TFunction): string {
  return author?.nickname ?? t('common.deletedUser');
}

/** Returns the sentence that tells the user why `text` is outside `limits`, or undefined when it is within them. */
export function getTextError(text: string, { minLength, maxLength }: TextLimits, t: TFunction): string | undefined {
  const length = countCharacters(text);
  if (length > maxLength) return t('errors.TEXT_TOO_LONG', { maxLength });
  if (length >= minLength) return undefined;
  return minLength === 1 ? t('errors.TEXT_BLANK') : t('errors.textTooShort', { minLength });
}

/** The form field schema for `limits`. */
export function createTextSchema(limits: TextLimits, t: TFunction): StringSchema<string> {
  return string()
    .defined()
    .test((text, context) => {
      const message = getTextError(text, limits, t);
      return message === undefined || context.createError({ message });
    });
}
