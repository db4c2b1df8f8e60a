import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { CODE_LENGTH, readCode } from '../../../domain';
import { color, radius, size, space, textScale, type } from '../../../theme/theme';

const CodeField = ({ code, onChange, onSubmit }) => {
  const boxes = useRef(null);

  // In place of the library's handler, which ignores a paste that has a space in it.
  const onChangeText = text => {
    const startsOver = code.length === CODE_LENGTH && text.startsWith(code);
    const next = (startsOver && readCode(text.slice(CODE_LENGTH))) || readCode(text);
    boxes.current.setValue(next);
    if (next !== code) onChange(next);
  };

  return (
    <OtpInput
      ref={boxes}
      type="alphanumeric"
      numberOfDigits={CODE_LENGTH}
      focusColor={color.accent}
      hideStick
      theme={{
        containerStyle: styles.boxes,
        pinCodeContainerStyle: styles.box,
        pinCodeTextStyle: styles.character,
      }}
      textProps={{ maxFontSizeMultiplier: textScale.bar }}
      textInputProps={{
        'aria-label': 'Session ID',
        autoCapitalize: 'characters',
        autoComplete: 'off',
        autoCorrect: false,
        enterKeyHint: 'go',
        keyboardAppearance: 'dark',
        maxLength: undefined,
        textContentType: 'none',
        onChangeText,
        onSubmitEditing: onSubmit,
      }}
    />
  );
};

const styles = StyleSheet.create({
  boxes: { gap: space.xs },
  box: {
    flex: 1,
    minWidth: size.touch,
    borderColor: color.outline,
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
  character: { ...type.figure, color: color.text },
});

export default CodeField;
