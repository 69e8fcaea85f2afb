import { avatarColors, brandColors, colorsByScheme } from '../colors';

const MIN_CONTRAST = 4.5;

function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(colorsByScheme))('gives all text a contrast of 4.5:1 in the %s scheme', (_scheme, colors) => {
  const pairs: [string, string][] = [
    ...[colors.text, colors.textSecondary, colors.accent, colors.danger].flatMap((text) =>
      [colors.background, colors.surface, colors.surfaceTinted].map((surface): [string, string] => [text, surface]),
    ),
    ...Object.values(colors.tones).map(({ label, background }): [string, string] => [label, background]),
    ...[colors.header, colors.ownBubble, ...avatarColors].map((fill): [string, string] => [brandColors.white, fill]),
    [colors.tabInactive, colors.tabBar],
    [colors.primaryButtonLabel, colors.primaryButton],
  ];

  expect(pairs.filter((pair) => getContrast(...pair) < MIN_CONTRAST)).toEqual([]);
});
