import { ACCENTS, buildTheme, type Accent, type Ink } from './themes';

const WCAG_AA = 4.5;

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(one: string, other: string) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test('the contrast formula gives the known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.keys(ACCENTS) as Accent[])('the %s theme', (accent) => {
  test.each(['light', 'dark'] as const)('meets WCAG AA in %s', (scheme) => {
    const { colors, washes } = buildTheme(accent, scheme);
    const pairs = (Object.keys(washes) as Ink[]).flatMap((ink) => [
      { name: `${ink} on paper`, ratio: contrast(colors[ink], colors.paper) },
      { name: `${ink} on a slip`, ratio: contrast(colors[ink], colors.slip) },
      { name: `a label on ${ink}`, ratio: contrast(colors.slip, colors[ink]) },
      { name: `${ink} on a pressed card`, ratio: contrast(colors[ink], colors.pressed) },
      { name: `${ink} in a column`, ratio: contrast(colors[ink], colors.well) },
      { name: `${ink} on its wash`, ratio: contrast(colors[ink], washes[ink]) },
      { name: `ink on the ${ink} wash`, ratio: contrast(colors.ink, washes[ink]) },
      { name: `pencil on the ${ink} wash`, ratio: contrast(colors.pencil, washes[ink]) },
    ]);
    pairs.push({ name: 'a chosen segment', ratio: contrast(colors.ink, colors.raised) });
    pairs.push({ name: 'a search match', ratio: contrast(colors.ink, colors.marker) });

    expect(pairs.filter(({ ratio }) => ratio < WCAG_AA)).toEqual([]);
  });
});
