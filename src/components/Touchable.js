import { TouchableRipple } from 'react-native-paper';

import { colors } from '../constants/theme';
import { preventDoubleTap } from '../stores/tapStore';

/** A pressable surface with the platform's feedback: a ripple on Android, a highlight on iOS. */
export default function Touchable({ children, onPress, ...pressableProps }) {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      onPress={preventDoubleTap(onPress)}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
