import { hideAsync as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../hooks/useServices';
import Button from './Button';
import EmptyState from './EmptyState';
import ScrollContent from './ScrollContent';

/** Replaces the whole app, navigator included, after a rendering error. */
export default function CrashFallback({ error, onRestart }) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const title = t('common:crash.title');
  useAnnouncement(title);

  useEffect(() => {
    crashReporter.recordError(error);
    // An error during start-up would otherwise stay behind the splash screen.
    hideSplash();
  }, [crashReporter, error]);

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollContent>
        <EmptyState icon="bandage-outline" title={title} message={t('common:crash.message')}>
          <Button icon="refresh" label={t('common:crash.restart')} onPress={onRestart} />
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
