import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

const TONES = ['primary', 'success', 'attention', 'danger', 'neutral'] as const;

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getMinContrastRatio(foreground: string, backgrounds: string[]) {
  const ratios = backgrounds.map((background) => {
    const luminances = [getLuminance(foreground), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

it('computes known contrast ratios', () => {
  expect(getMinContrastRatio('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(getMinContrastRatio('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([LIGHT_PALETTE, DARK_PALETTE])('the $scheme palette', (palette) => {
  const surfaces = [palette.background, palette.surface];
  const tints = TONES.map((tone) => palette[tone].tint);

  it.each(['text', 'mutedText'] as const)('gives %s 4.5 on every surface and tint', (token) => {
    expect(getMinContrastRatio(palette[token], [...surfaces, ...tints])).toBeGreaterThan(4.5);
  });

  it.each(TONES)('gives %s text 4.5 on every surface and tint', (tone) => {
    expect(getMinContrastRatio(palette[tone].text, [...surfaces, ...tints])).toBeGreaterThan(4.5);
  });

  it.each(TONES)('gives text on the %s fill 4.5', (tone) => {
    expect(getMinContrastRatio(palette[tone].onFill, [palette[tone].fill])).toBeGreaterThan(4.5);
  });

  it('gives the outline of controls 3 on every surface', () => {
    expect(getMinContrastRatio(palette.controlBorder, surfaces)).toBeGreaterThan(3);
  });
});
