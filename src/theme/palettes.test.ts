import { palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsUnder = (floor, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrast(ink, ground) < floor)
      .map((ground) => `${ink} on ${ground}`),
  );

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.values(palettes))('$label', ({ colors: c, glow }) => {
  const grounds = [
    c.page,
    c.card,
    c.sunken,
    c.accentSoft,
    c.amberSoft,
    c.dangerSoft,
    ...Object.values(glow),
  ];

  test('every text colour reaches 4.5:1 on every ground', () => {
    expect(pairsUnder(4.5, [c.text, c.muted, c.accent, c.amberText, c.danger], grounds)).toEqual(
      [],
    );
    expect(pairsUnder(4.5, [c.onAccent], [c.accent, c.danger, c.text])).toEqual([]);
  });

  test('the edge of a control reaches 3:1', () => {
    expect(pairsUnder(3, [c.outline], [c.page, c.card])).toEqual([]);
  });
});
