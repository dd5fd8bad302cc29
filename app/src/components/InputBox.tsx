import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  defineStyles,
  FONT_FAMILIES,
  FONT_SIZES,
  RADII,
  SPACING,
  TARGET_SIZES,
  usePalette,
} from '../theme';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** An `IconButton` inside the outline, after the text. */
  trailing?: ReactNode;
  /** Sets the value, but not the placeholder, in monospace. */
  isCode?: boolean;
  isInvalid?: boolean;
}

/** The outlined input shared by `TextField` and `SearchInput`. */
export function InputBox({
  icon,
  trailing,
  isCode = false,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isMonospace = isCode && Boolean(inputProps.value);
  return (
    <View
      style={[
        styles.box,
        inputProps.editable === false && styles.readOnly,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="muted" />
        </View>
      )}
      <TextInput
        // Autocorrect replaces chemical names with similar ones, such as sulfite with sulfide.
        autoCorrect={false}
        aria-invalid={isInvalid}
        keyboardAppearance={palette.scheme}
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.primary.fill}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isMonospace && styles.code, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  readOnly: { borderColor: palette.border, backgroundColor: palette.neutral.tint },
  focused: {
    borderColor: palette.primary.fill,
    outlineColor: palette.primary.fill,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.danger.fill, outlineColor: palette.danger.fill },
  icon: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZES.regular,
    padding: SPACING.md,
    fontSize: FONT_SIZES.body,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { fontFamily: FONT_FAMILIES.monospace },
  multiline: { minHeight: 2 * TARGET_SIZES.regular, textAlignVertical: 'top' },
}));
