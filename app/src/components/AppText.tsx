import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT_FAMILIES, FONT_SIZES, usePalette, type Palette, type Tone } from '../theme';

const MAX_SHORT_TITLE_LENGTH = 24;

export type TextVariant = keyof typeof styles;
export type TextColor = 'default' | 'muted' | Tone;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

export function resolveTextColor(palette: Palette, color: TextColor): string {
  if (color === 'default') return palette.text;
  return color === 'muted' ? palette.mutedText : palette[color].text;
}

interface TitleVariants {
  shortVariant?: TextVariant;
  longVariant?: TextVariant;
}

/** Returns a smaller variant for a long `title`, so that chemical names rarely break mid-word. */
export function getTitleVariant(
  title: string,
  { shortVariant = 'title', longVariant = 'heading' }: TitleVariants = {},
): TextVariant {
  return title.length > MAX_SHORT_TITLE_LENGTH ? longVariant : shortVariant;
}

export function AppText({
  variant = 'body',
  color = 'default',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        { color: resolveTextColor(palette, color), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: FONT_FAMILIES.display, fontSize: FONT_SIZES.display, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: FONT_SIZES.title, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.display, fontSize: FONT_SIZES.heading, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.display, fontSize: FONT_SIZES.body, lineHeight: 20 },
  body: { fontSize: FONT_SIZES.body, lineHeight: 22 },
  bodyStrong: { fontSize: FONT_SIZES.body, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: FONT_SIZES.detail, lineHeight: 20 },
  label: { fontSize: FONT_SIZES.detail, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: FONT_SIZES.caption, lineHeight: 16, fontWeight: '600' },
  code: { fontFamily: FONT_FAMILIES.monospace, fontSize: FONT_SIZES.detail, lineHeight: 20 },
});
