import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';

/** The View carries the `aria-*` props, which the native ActivityIndicator ignores. */
export default function Spinner({ color = colors.primary, style, ...viewProps }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common:loading')}
      style={[styles.frame, style]}
      {...viewProps}
    >
      <ActivityIndicator color={color} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
