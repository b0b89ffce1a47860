import { useMutation } from '@tanstack/react-query';

import { removeMedia } from '../api/media';
import { getServerTime } from '../stores/clockStore';
import { createIssueQuery } from '../stores/queries';
import { queryClient } from '../stores/queryClient';

async function removeIssueMedia({ issueId, mediaId }) {
  await removeMedia(mediaId);

  const removedAt = new Date(getServerTime()).toISOString();
  const markRemoved = (media) => (media.id === mediaId ? { ...media, removedAt } : media);
  queryClient.setQueryData(
    createIssueQuery(issueId).queryKey,
    (issue) => issue && { ...issue, media: issue.media.map(markRemoved) },
  );
}

export function useMediaRemoval() {
  return useMutation({ mutationFn: removeIssueMedia });
}
