import { StyleSheet, View } from 'react-native';

import { countCharacters } from '../../api/formSchemas';
import { colors, spacing } from '../../constants/theme';
import Text from '../Text';
import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import InputBox from './InputBox';

/** `maxCount` adds a counter and never truncates. `accessory` goes between the label and the box. */
export default function TextField({
  label,
  value,
  hint,
  error,
  maxCount,
  inlineLabel = false,
  accessory,
  style,
  ...inputProps
}) {
  const characterCount = countCharacters(value);

  return (
    <View style={[styles.field, style]}>
      {!inlineLabel && <FieldLabel label={label} />}
      {accessory}
      <View style={styles.control}>
        <InputBox
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          hasError={Boolean(error)}
          trailingLabel={inlineLabel && label}
          {...inputProps}
        />
        {Boolean(error || hint || maxCount) && (
          <View style={styles.footer}>
            <View style={styles.messages}>
              <FieldError message={error} />
              {Boolean(hint) && <Text variant="meta">{hint}</Text>}
            </View>
            {Boolean(maxCount) && (
              <Text
                variant="meta"
                color={characterCount > maxCount ? colors.dangerText : colors.meta}
              >
                {characterCount}/{maxCount}
              </Text>
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  control: { gap: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.md },
  messages: { flex: 1, gap: spacing.xs },
});
