import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../api/contract';
import { colors, radii, spacing } from '../../constants/theme';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import FieldLabel from '../form/FieldLabel';
import IconButton from '../IconButton';
import Spinner from '../Spinner';
import AddTile from './AddTile';
import MediaThumbnail from './MediaThumbnail';
import RefusalNotice from './RefusalNotice';
import UploadOverlay from './UploadOverlay';
import VideoAttachment from './VideoAttachment';

const TILE_SIZE = 80;

/**
 * A form's photos or video. Files are stored on the phone before `onChange(attachments)` fires.
 * `onPreparingChange(isPreparing)` lets the form hold its submit button until then.
 */
export default function AttachmentField({
  attachments,
  onChange,
  onPreparingChange,
  allowsVideo = false,
  disabled = false,
  uploadProgress,
}) {
  const { t } = useTranslation();
  const picker = useAttachmentPicker({ attachments, allowsVideo, onChange, onPreparingChange });
  const isLocked = disabled || picker.isPreparing;
  const hasVideo = attachments[0]?.type === 'video';
  const counts = { photoCount: attachments.length, maxCount: LIMITS.photoMaxCount };

  function renderAttachment(attachment, index) {
    const progress = uploadProgress?.[attachment.id];
    return (
      <View key={attachment.id} style={hasVideo && styles.fullRow}>
        {hasVideo ? (
          <VideoAttachment attachment={attachment} isUploading={progress !== undefined} />
        ) : (
          <MediaThumbnail media={attachment} siblings={attachments} style={styles.tile} />
        )}
        <UploadOverlay progress={progress} />
        {!isLocked && (
          <IconButton
            icon="close"
            size={hasVideo ? 40 : 28}
            label={
              hasVideo
                ? t('media:remove.video')
                : t('media:removePhotoNumber', { position: index + 1 })
            }
            onPress={() => picker.removeAttachment(attachment.id)}
            style={hasVideo ? styles.removeVideo : styles.removePhoto}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <FieldLabel
        label={t(allowsVideo ? 'media:photosOrVideo' : 'media:photos')}
        detail={t(allowsVideo ? 'media:photoOrVideoLimit' : 'media:photoCounter', counts)}
      />
      {picker.refusal && !disabled && <RefusalNotice refusal={picker.refusal} />}
      <View style={styles.tiles}>
        {attachments.map(renderAttachment)}
        {picker.isPreparing && <Spinner aria-label={t('media:preparing')} style={styles.tile} />}
        {!hasVideo && (
          <>
            <AddTile
              icon="camera"
              label={t('media:camera')}
              size={TILE_SIZE}
              disabled={isLocked}
              onPress={picker.openCamera}
            />
            <AddTile
              icon="images"
              label={t('media:library')}
              size={TILE_SIZE}
              disabled={isLocked}
              onPress={picker.openLibrary}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 10 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  fullRow: { width: '100%' },
  removePhoto: { position: 'absolute', top: -10, right: -10 },
  removeVideo: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
