import { Text as NativeText } from 'react-native';

import { typography } from '../constants/theme';

export default function Text({ variant = 'body', color, align, style, ...textProps }) {
  return (
    <NativeText
      style={[typography[variant], color && { color }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
