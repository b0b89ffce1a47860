import { TouchableRipple } from 'react-native-paper';

import { colors } from '../constants/theme';

/** A pressable surface with the platform's feedback: a ripple on Android, a highlight on iOS. */
export default function Touchable({ children, ...pressableProps }) {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
