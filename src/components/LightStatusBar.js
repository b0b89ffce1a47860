import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Makes the status bar's content light while its screen has focus. */
export default function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
