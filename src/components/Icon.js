import { Ionicons } from '@react-native-vector-icons/ionicons';

import { colors } from '../constants/theme';

/** A decorative glyph. The control or text beside it carries the accessible name. */
export default function Icon({ name, size = 20, color = colors.text, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
