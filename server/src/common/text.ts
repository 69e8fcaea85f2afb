import { z } from '@hono/zod-openapi';
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** One grapheme cluster can be arbitrarily long, so the encoded length has its own bound. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;
const BLANK_PATTERN = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Trims whitespace, and reduces text without a visible character to the empty string. */
function normalizeText(text: string): string {
  return BLANK_PATTERN.test(text) ? '' : text.trim();
}

/** A string that PostgreSQL can store unchanged. */
export const storableStringSchema = z.string().refine((value) => value.isWellFormed() && !value.includes('\0'), {
  message: 'contains NUL or a lone surrogate',
  abort: true,
});

/** User text, normalized. Lengths are counted in grapheme clusters. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits): z.ZodString {
  const maxCodeUnits = maxLength * MAX_CODE_UNITS_PER_CHARACTER;
  const tooLongParams = { code: 'TEXT_TOO_LONG', maxLength };

  return storableStringSchema
    .refine((text) => text.length <= maxCodeUnits, {
      message: `has more than ${maxCodeUnits} UTF-16 code units`,
      params: tooLongParams,
      abort: true,
    })
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const length = countGraphemes(text);
      if (length > maxLength) {
        const message = `has ${length} characters; the maximum is ${maxLength}`;
        context.addIssue({ code: 'custom', message, params: tooLongParams });
      } else if (length === 0 && minLength > 0) {
        context.addIssue({ code: 'custom', message: 'is blank', params: { code: 'TEXT_BLANK' } });
      } else if (length < minLength) {
        context.addIssue({ code: 'custom', message: `has ${length} characters; the minimum is ${minLength}` });
      }
    })
    .openapi({ description: `${minLength} to ${maxLength} grapheme clusters after trimming.` });
}

/** A name or label: user text without line breaks or other control characters. */
export function createSingleLineTextSchema(limits: TextLimits): z.ZodString {
  return createTextSchema(limits).refine(
    (text) => !/[\p{Cc}\p{Zl}\p{Zp}]/u.test(text),
    'contains a line break or a control character',
  );
}
