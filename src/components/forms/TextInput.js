import { useContext, useImperativeHandle, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TextInput as PaperTextInput, useTheme } from 'react-native-paper';

import { opacities, radii } from '../../constants/theme';
import { Text } from '../display/Text';
import { ScrollToViewContext } from '../layout/ScreenScrollView';
import { FieldFrame } from './FieldFrame';

// A native input clips a long value without an ellipsis.
function renderValueAsText({ value, style, maxFontSizeMultiplier, onLayout }) {
  const { color, fontSize } = StyleSheet.flatten(style);
  return (
    <View onLayout={onLayout} style={[style, styles.value]}>
      <Text
        variant="bodyLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={{ color, fontSize, letterSpacing: 0 }}
      >
        {value}
      </Text>
    </View>
  );
}

function renderDecorativeIcon(icon) {
  return icon ? (
    <PaperTextInput.Icon
      icon={icon}
      size={20}
      accessibilityRole="none"
      aria-hidden
      focusable={false}
    />
  ) : undefined;
}

/** The outlined input, not bound to a form. `suffix` is a unit such as "h". */
export function TextInput({
  label,
  icon,
  trailingIcon,
  suffix,
  errorMessage,
  helperText,
  style,
  ...inputProps
}) {
  const { colors, dark } = useTheme();
  return (
    <FieldFrame errorMessage={errorMessage} helperText={helperText} style={style}>
      <PaperTextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={Boolean(errorMessage)}
        textColor={inputProps.disabled ? colors.onSurfaceVariant : undefined}
        keyboardAppearance={dark ? 'dark' : 'light'}
        left={renderDecorativeIcon(icon)}
        right={suffix ? <PaperTextInput.Affix text={suffix} /> : renderDecorativeIcon(trailingIcon)}
        outlineStyle={[
          styles.outline,
          inputProps.disabled && { borderColor: colors.outlineVariant },
        ]}
        style={[{ backgroundColor: colors.surface }, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** A button that looks like an input, shows `text` and opens a picker. */
export function PickerInput({
  ref,
  label,
  text,
  icon,
  errorMessage,
  helperText,
  disabled,
  onPress,
  style,
}) {
  const pressableRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);
  // react-hook-form calls `focus` on the first invalid field, which may be off screen.
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(pressableRef.current) }), [
    scrollToView,
  ]);

  return (
    <FieldFrame errorMessage={errorMessage} helperText={helperText} style={style}>
      <Pressable
        ref={pressableRef}
        accessibilityRole="button"
        accessibilityLabel={label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <View aria-hidden style={styles.inert}>
          <TextInput
            label={label}
            accessibilityLabel={undefined}
            value={text}
            icon={icon}
            trailingIcon={icon ? undefined : 'menu-down'}
            error={Boolean(errorMessage)}
            render={renderValueAsText}
            disabled={disabled}
          />
        </View>
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  multiline: { minHeight: 88 },
  value: { justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: opacities.pressed },
});
