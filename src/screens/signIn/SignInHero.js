import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Logo from '../../components/Logo';
import Text from '../../components/Text';
import { colors, gradients, radii, spacing } from '../../constants/theme';

const SHORT_WINDOW_HEIGHT = 700;

export default function SignInHero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isShort = windowHeight < SHORT_WINDOW_HEIGHT;

  return (
    <LinearGradient
      colors={gradients.brand}
      locations={[0, 0.6, 1]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.75, y: 1.1 }}
      style={[
        styles.hero,
        { paddingTop: insets.top + spacing.gutter },
        isShort ? styles.shortHero : { minHeight: windowHeight * 0.44 },
      ]}
    >
      <View style={styles.brand}>
        <Logo inverted size={isShort ? 44 : 56} />
        <Text
          variant={isShort ? 'headline' : 'tabTitle'}
          color={colors.white}
          maxFontSizeMultiplier={1.3}
        >
          {t('common:appName')}
        </Text>
      </View>
      <View style={styles.pitch}>
        <Text
          variant={isShort ? 'tabTitle' : 'display'}
          role="heading"
          color={colors.white}
          maxFontSizeMultiplier={1.4}
        >
          {t('account:signIn.headline')}
        </Text>
        <Text variant={isShort ? 'body' : 'lead'} color={colors.white}>
          {t('account:signIn.tagline')}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    gap: 42,
    paddingHorizontal: 28,
    paddingBottom: 40,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  shortHero: { gap: spacing.card, paddingBottom: spacing.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  pitch: { gap: 6 },
});
