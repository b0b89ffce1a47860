import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import MediaGallery from '../../components/media/MediaGallery';
import MediaThumbnail from '../../components/media/MediaThumbnail';
import { spacing, tones } from '../../constants/theme';

/** `beforePhoto` beside `afterPhoto`, above the report's other files. */
export default function PhotoComparison({ issue, beforePhoto, afterPhoto }) {
  const { t } = useTranslation();
  const otherReportFiles = issue.media.filter((file) => !file.updateId && file !== beforePhoto);

  function renderPhoto(photo, label) {
    return (
      <View style={styles.column}>
        <MediaThumbnail
          issueId={issue.id}
          media={photo}
          siblings={[beforePhoto, afterPhoto]}
          style={styles.photo}
        />
        <Chip label={label} tone={tones.overlay} style={styles.label} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.row}>
        {renderPhoto(beforePhoto, t('admin:detail.before'))}
        {renderPhoto(afterPhoto, t('admin:detail.after'))}
      </View>
      <MediaGallery issueId={issue.id} media={otherReportFiles} size={56} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
  photo: { aspectRatio: 1.1 },
  label: { position: 'absolute', top: spacing.sm, left: spacing.sm, pointerEvents: 'none' },
});
