import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing, typography } from '../../constants/theme';
import Icon from '../Icon';
import Text from '../Text';

/** The bordered box of a text field: `icon`, the input, `trailingLabel`, then `children`. */
export default function InputBox({
  ref,
  icon,
  trailingLabel,
  hasError = false,
  minHeight,
  onFocus,
  onBlur,
  style,
  children,
  ...inputProps
}) {
  // Null outside a sheet. A sheet avoids the keyboard only for an input that reports its focus.
  const sheet = useBottomSheetInternal(true);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  // The icon and the label extend the input's touch target, and are not controls of their own.
  const adornmentProps = {
    'aria-hidden': true,
    tabIndex: -1,
    onPress: () => inputRef.current.focus(),
  };

  function handleFocus(event) {
    sheet?.animatedKeyboardState.set((state) => ({ ...state, target: event.nativeEvent.target }));
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.box, inputProps.editable === false && styles.readOnly, style]}>
      {(isFocused || hasError) && <View style={[styles.ring, hasError && styles.errorRing]} />}
      {icon && (
        <Pressable {...adornmentProps} style={styles.icon}>
          <Icon name={icon} color={colors.meta} />
        </Pressable>
      )}
      <TextInput
        ref={inputRef}
        placeholderTextColor={colors.meta}
        cursorColor={colors.primary}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, minHeight && { minHeight }]}
        {...inputProps}
      />
      {trailingLabel && (
        <Pressable {...adornmentProps} style={styles.trailingLabel}>
          <Text variant="meta" align="right">
            {trailingLabel}
          </Text>
        </Pressable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  readOnly: { backgroundColor: colors.fill },
  // An overlay, because a wider border would move the text.
  ring: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
  errorRing: { borderColor: colors.danger },
  icon: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 14,
    marginRight: -spacing.xs,
  },
  trailingLabel: {
    maxWidth: '50%',
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: 14,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    lineHeight: typography.bodyLarge.lineHeight,
    textAlignVertical: 'top',
  },
});
