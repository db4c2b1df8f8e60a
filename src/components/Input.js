import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { color, radius, size, space, textScale, type } from '../theme/theme';

const Input = ({ label, invalid, selectTextOnFocus, style, ...props }) => {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={textScale.bar}
      placeholderTextColor={color.muted}
      selectionColor={color.accentDeep}
      // Selection comes a moment after focus, and would take the first key typed in a blank field.
      selectTextOnFocus={selectTextOnFocus && props.value !== ''}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.input, focused && styles.focused, invalid && styles.invalid, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    ...type.input,
    color: color.text,
    minHeight: size.input,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: color.outline,
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
  focused: {
    borderColor: color.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: color.accent,
  },
  invalid: { borderColor: color.bad, outlineColor: color.bad },
});

export default Input;
