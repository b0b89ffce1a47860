import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../components/Button';
import Icon from '../components/Icon';
import LanguageSheet from '../components/LanguageSheet';
import LightStatusBar from '../components/LightStatusBar';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { useBottomBarLayout } from '../hooks/useBottomBar';
import { useIsWindowShort } from '../hooks/useIsWindowShort';
import { useSignIn } from '../hooks/useSignIn';
import { languageNames } from '../locales';
import ReportingSteps from './signIn/ReportingSteps';
import SignInHero from './signIn/SignInHero';

/** The appearance of the notice for each sign-in state that has one. */
const stateNotices = {
  cancelled: { variant: 'info' },
  failed: { variant: 'danger' },
  expired: { variant: 'warning', icon: 'time' },
  deactivated: { variant: 'danger', icon: 'lock-closed' },
};

export default function SignInScreen() {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWindowShort = useIsWindowShort();
  const handleFooterLayout = useBottomBarLayout();
  const { signIn, signInState } = useSignIn();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);
  const isWaiting = signInState === 'waiting';
  const hasNotice = signInState in stateNotices;
  const hasRoomForSteps = !(isWindowShort && hasNotice);
  const languageName = languageNames[i18n.language];

  return (
    <Screen edgeToEdge>
      <LightStatusBar />
      <ScrollView bounces={false} tabIndex={0}>
        <SignInHero compact={isWindowShort} />
        {hasRoomForSteps && <ReportingSteps compact={isWindowShort} />}
      </ScrollView>
      <View
        onLayout={handleFooterLayout}
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {hasNotice && (
          <Notice
            announce
            {...stateNotices[signInState]}
            message={t(`account:signIn.state.${signInState}`)}
            style={styles.notice}
          />
        )}
        <Button
          label={isWaiting ? t('account:signIn.waiting') : t('account:signIn.action')}
          loading={isWaiting}
          onPress={() => signIn()}
        />
        <Touchable
          aria-label={`${t('account:language')}: ${languageName}`}
          onPress={() => setIsLanguageSheetVisible(true)}
          style={styles.language}
        >
          <Icon name="language" size={18} color={colors.body} />
          <Text variant="rowTitle" color={colors.body}>
            {languageName}
          </Text>
          <Icon name="chevron-down" size={14} color={colors.body} />
        </Touchable>
      </View>
      <LanguageSheet
        visible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  notice: { marginBottom: spacing.sm },
  language: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.tile,
  },
});
