import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessages';
import IconButton from '../components/IconButton';
import MediaMessage from '../components/media/MediaMessage';
import MediaPager from '../components/media/MediaPager';
import MediaScreenFrame from '../components/media/MediaScreenFrame';
import { useAccount } from '../hooks/useAccount';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useConfirm } from '../hooks/useConfirm';
import { useErrorSnackbar } from '../hooks/useErrorSnackbar';
import { useIssue } from '../hooks/useIssue';
import { useMediaRemoval } from '../hooks/useMediaRemoval';
import { useSnackbar } from '../hooks/useSnackbar';

/** Shows `items` full screen: files of the issue `issueId`, or unsent attachments without it. */
export default function MediaViewerScreen({ navigation, route }) {
  const { issueId, initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const isFocused = useIsFocused();
  const issueQuery = useIssue(issueId);
  const mediaRemoval = useMediaRemoval();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [index, setIndex] = useState(initialIndex);

  // The issue's own list tells if an admin removes a file while it is open.
  const items = route.params.items.map(
    (item) => issueQuery.data?.media.find(({ id }) => id === item.id) ?? item,
  );
  const { id: mediaId, type, removedAt } = items[index];
  const canRemove = account?.role === 'admin' && Boolean(issueId) && !removedAt;
  const position = { position: index + 1, total: items.length };
  const title = type === 'video' ? t('media:video') : t('media:photoPosition', position);
  useAnnouncement(title);

  async function removeCurrentFile() {
    const isConfirmed = await confirmAction({
      title: t(`media:viewer.removeTitle.${type}`),
      message: t('media:viewer.removeMessage'),
      confirmLabel: t('media:viewer.removeConfirm'),
      icon: 'trash',
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    mediaRemoval.mutate(
      { issueId, mediaId },
      {
        onSuccess() {
          showSnackbar(t(`media:removed.${type}`));
          navigation.goBack();
        },
        onError: showError,
      },
    );
  }

  const removeButton = canRemove && (
    <IconButton
      icon="trash-outline"
      variant="translucent"
      label={t(`media:remove.${type}`)}
      loading={mediaRemoval.isPending}
      onPress={removeCurrentFile}
    />
  );

  return (
    <MediaScreenFrame title={title} action={removeButton} onClose={navigation.goBack}>
      {issueQuery.isNotAvailable ? (
        <MediaMessage icon="lock-closed-outline" message={getErrorMessage(t, issueQuery.error)} />
      ) : (
        // A video must not keep playing behind a screen that a notification opens.
        (isFocused || type === 'image') && (
          <MediaPager items={items} index={index} onIndexChange={setIndex} />
        )
      )}
    </MediaScreenFrame>
  );
}
