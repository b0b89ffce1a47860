import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { CATEGORIES } from '../../../api/contract';
import CategoryTile from '../../../components/CategoryTile';
import Logo from '../../../components/Logo';
import Text from '../../../components/Text';
import { colors, spacing, tones } from '../../../constants/theme';
import { AREA_CODE_ERROR_CORRECTION } from './signContent';

// Each quiet zone is at least 4 modules wide, as the QR standard requires.
const AREA_CODE_SIZE = 198;
const AREA_CODE_QUIET_ZONE = 26;
const DOWNLOAD_CODE_SIZE = 58;
const DOWNLOAD_CODE_QUIET_ZONE = 12;

/** `content` is the result of `getSignContent`. `ref` receives the view to capture as an image. */
export default function AreaSign({ content, ref }) {
  const { t } = useTranslation();

  return (
    <View ref={ref} collapsable={false} style={styles.sign}>
      <View style={styles.banner}>
        <View style={styles.brand}>
          <Logo inverted size={30} />
          <Text variant="cardTitle" color={colors.white}>
            {content.appName}
          </Text>
        </View>
        <Text variant="headline" color={colors.white} align="center">
          {content.headline}
        </Text>
        <Text color={colors.white} align="center">
          {content.instruction}
        </Text>
      </View>
      <View style={styles.body}>
        <View
          accessible
          role="img"
          aria-label={t('setup:sign.codeLabel', { name: content.areaName })}
          style={styles.areaCode}
        >
          <QRCode value={content.payload} size={AREA_CODE_SIZE} ecl={AREA_CODE_ERROR_CORRECTION} />
        </View>
        <Text variant="screenTitle" align="center">
          {content.areaName}
        </Text>
        <Text variant="meta" align="center" style={styles.location}>
          {content.location}
        </Text>
        <View style={styles.categories}>
          {CATEGORIES.map((category) => (
            <CategoryTile key={category} category={category} />
          ))}
        </View>
        <Text variant="metaStrong" color={tones.danger.text} align="center">
          {content.warning}
        </Text>
      </View>
      {Boolean(content.downloadUrl) && (
        <View style={styles.download}>
          <View style={styles.downloadLabels}>
            <Text variant="labelStrong">{content.downloadTitle}</Text>
            <Text variant="meta">{content.downloadHint}</Text>
          </View>
          <View aria-hidden style={styles.downloadCode}>
            <QRCode value={content.downloadUrl} size={DOWNLOAD_CODE_SIZE} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { backgroundColor: colors.white },
  banner: { gap: 6, padding: spacing.gutter, backgroundColor: colors.primary },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  body: { paddingHorizontal: spacing.md, paddingBottom: 18 },
  areaCode: { alignSelf: 'center', padding: AREA_CODE_QUIET_ZONE },
  location: { marginTop: 3 },
  categories: { flexDirection: 'row', justifyContent: 'center', gap: 10, marginVertical: 13 },
  download: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  downloadLabels: { flex: 1 },
  downloadCode: { padding: DOWNLOAD_CODE_QUIET_ZONE },
});
