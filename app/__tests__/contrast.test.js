import { DARK, LIGHT } from '../constants/tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [light, dark] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (light + 0.05) / (dark + 0.05);
}

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('in %s mode', (_, { colors, tones }) => {
  const ofTones = (part) =>
    Object.fromEntries(Object.entries(tones).map(([name, tone]) => [`${name} ${part}`, tone[part]]));
  const { page, card, well, text, soft, muted, accent } = colors;

  test('every text colour keeps 4.5:1 on every surface', () => {
    const inks = Object.entries({ text, soft, muted, accent, ...ofTones('text') });
    const surfaces = Object.entries({ page, card, well, ...ofTones('tint') });
    const weak = inks.flatMap(([ink, a]) =>
      surfaces.filter(([, b]) => contrast(a, b) < 4.5).map(([surface]) => `${ink} on ${surface}`),
    );
    expect(weak).toEqual([]);
  });

  test('filled buttons and chips keep 4.5:1', () => {
    expect(contrast(colors.onAction, colors.action)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.onAccent, accent)).toBeGreaterThanOrEqual(4.5);
  });

  test('a switch that is off keeps 3:1 on its card', () => {
    expect(contrast(colors.outline, card)).toBeGreaterThanOrEqual(3);
  });
});
