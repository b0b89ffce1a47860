import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import InlineVideo from './InlineVideo';
import MediaThumbnail from './MediaThumbnail';
import RemovedMedia from './RemovedMedia';

/** Photos fill rows of two. Of an odd number, the first has a row of its own. */
function getWideTileStyle(index, photoCount) {
  return index === 0 && photoCount % 2 === 1 ? styles.fullRowTile : styles.halfRowTile;
}

/**
 * Shows `media`: the files of an issue or update, or the attachments of a draft. Photos are
 * squares of `size`, or fill the row with `variant="wide"`.
 */
export default function MediaGallery({ issueId, media, variant, size = 72 }) {
  if (media.length === 0) {
    return null;
  }
  const removedFiles = media.filter((file) => file.removedAt);
  const photos = media.filter((file) => !file.removedAt && file.type === 'image');
  const videos = media.filter((file) => !file.removedAt && file.type === 'video');
  const squareStyle = { width: size, height: size };

  return (
    <View testID="media-gallery" style={styles.gallery}>
      {photos.map((photo, index) => (
        <MediaThumbnail
          key={photo.id}
          issueId={issueId}
          media={photo}
          siblings={photos}
          style={variant === 'wide' ? getWideTileStyle(index, photos.length) : squareStyle}
        />
      ))}
      {videos.map((video) => (
        <InlineVideo key={video.id} issueId={issueId} media={video} />
      ))}
      {removedFiles.map((file) => (
        <View key={file.id} style={styles.fullRow}>
          <RemovedMedia media={file} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // In a wrapping row, Yoga gives a stretched child with an `aspectRatio` a height of 0.
  gallery: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  fullRow: { width: '100%' },
  fullRowTile: { width: '100%', aspectRatio: 16 / 9 },
  halfRowTile: { flexGrow: 1, flexBasis: '40%', height: 116 },
});
