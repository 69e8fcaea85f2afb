import { createI18n } from '../i18n';
import { countCharacters, getInitial, getTextError, TEXT_LIMITS } from '../text';

const { t } = createI18n('en');

describe('countCharacters', () => {
  it.each([
    ['a family emoji', '👨‍👩‍👧', 1],
    ['a flag', '🇯🇵', 1],
    ['text inside full-width spaces', '\u3000満車\u3000', 2],
    ['only full-width spaces', '\u3000\u3000\u3000', 0],
    ['only zero-width characters', '\u200b\u200d\ufeff', 0],
  ])('counts %s', (_description, text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });
});

describe('getTextError', () => {
  it('accepts text at the limit', () => {
    expect(getTextError('👨‍👩‍👧'.repeat(200), TEXT_LIMITS.statusNote, t)).toBeUndefined();
  });

  it('names the limit for text over it', () => {
    expect(getTextError('a'.repeat(201), TEXT_LIMITS.statusNote, t)).toContain('200 characters');
  });

  it('names the minimum for text under it', () => {
    expect(getTextError('a', TEXT_LIMITS.nickname, t)).toBe('Use at least 2 characters.');
  });
});

it('keeps an emoji whole as an initial', () => {
  expect(getInitial('🇯🇵 driver')).toBe('🇯🇵');
});
