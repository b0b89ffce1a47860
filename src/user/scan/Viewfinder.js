import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const MIN_SIZE = 170;
const MAX_SIZE = 262;
// The height of the scanner's header, a result card, the footer and the tab bar together.
const SURROUNDING_HEIGHT = 520;

// The paths are in a 100 × 100 view box.
const SQUARE_PATH = 'M0 0H100V100H0Z';
const OPENING_PATH = 'M14 5H86Q95 5 95 14V86Q95 95 86 95H14Q5 95 5 86V14Q5 5 14 5Z';
const CORNERS_PATH =
  'M1 23V14Q1 1 14 1H23 M77 1H86Q99 1 99 14V23 M99 77V86Q99 99 86 99H77 M23 99H14Q1 99 1 86V77';

/** A full-width band of the scrim with a clear opening for the code. */
export default function Viewfinder({ isChecking }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const size = Math.min(Math.max(Math.floor(safeHeight - SURROUNDING_HEIGHT), MIN_SIZE), MAX_SIZE);
  useAnnouncement(isChecking && t('user:scan.checking'));

  return (
    <View style={styles.band}>
      <View style={styles.side} />
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
        <Path d={SQUARE_PATH + OPENING_PATH} fill={colors.translucentDark} fillRule="evenodd" />
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.white}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.side} />
      {isChecking && (
        <View style={styles.overlay}>
          <View style={styles.progress}>
            <Spinner color={colors.white} aria-hidden />
            <Text variant="bodyStrong" color={colors.white} style={styles.progressLabel}>
              {t('user:scan.checking')}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row' },
  side: { flex: 1, backgroundColor: colors.translucentDark },
  overlay: {
    position: 'absolute',
    inset: spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.card,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  progressLabel: { flexShrink: 1 },
});
