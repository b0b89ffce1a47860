import { useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { TypographyContext } from './TypographyContext';

export default function Text({ variant = 'body', color, align, style, ...textProps }) {
  const typography = useContext(TypographyContext);

  return (
    <NativeText
      style={[typography[variant], color && { color }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
