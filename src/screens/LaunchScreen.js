import { StatusBar } from 'expo-status-bar';
import { Image, StyleSheet, View } from 'react-native';

import splashImage from '../../assets/adaptive-icon.png';
import Spinner from '../components/Spinner';
import { colors } from '../constants/theme';

// Equal to the splash screen's `imageWidth` in app.config.js.
const IMAGE_SIZE = 240;

/** Continues the native splash screen, which cannot show a spinner. */
export default function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <View>
        <Image aria-hidden source={splashImage} fadeDuration={0} style={styles.image} />
        <View style={styles.spinner}>
          <Spinner color={colors.white} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE },
  spinner: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
