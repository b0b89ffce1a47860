import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Logo from '../../components/Logo';
import Text from '../../components/Text';
import { colors, gradients, radii, spacing } from '../../constants/theme';

export default function SignInHero({ compact }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();

  return (
    <LinearGradient
      colors={gradients.brand}
      locations={[0, 0.6, 1]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.75, y: 1.1 }}
      style={[
        styles.hero,
        { paddingTop: insets.top + spacing.gutter },
        compact ? styles.compactHero : { minHeight: windowHeight * 0.44 },
      ]}
    >
      <View style={styles.brand}>
        <Logo inverted size={compact ? 44 : 56} />
        <Text
          variant={compact ? 'headline' : 'tabTitle'}
          color={colors.white}
          maxFontSizeMultiplier={1.3}
        >
          {t('common:appName')}
        </Text>
      </View>
      <View style={styles.pitch}>
        <Text
          variant={compact ? 'tabTitle' : 'display'}
          role="heading"
          color={colors.white}
          maxFontSizeMultiplier={1.4}
        >
          {t('account:signIn.headline')}
        </Text>
        <Text variant={compact ? 'body' : 'lead'} color={colors.white}>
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
  compactHero: { gap: spacing.card, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  pitch: { gap: 6 },
});
