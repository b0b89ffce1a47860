import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import MediaGallery from '../media/MediaGallery';
import EntryTimestamp from './EntryTimestamp';
import TimelineEntry from './TimelineEntry';
import { describeUpdate, updateAppearance } from './updateDescriptions';

export default function UpdateEntry({ issue, update, isLast }) {
  const { t } = useTranslation();
  const account = useAccount();
  // The title of a reporter's own entry already says "You".
  const isOwnReport = account.role === 'user' && update.authorRole === 'user';
  const author = isOwnReport ? undefined : t(`issue:role.${update.authorRole}`);

  return (
    <TimelineEntry
      appearance={updateAppearance[update.kind]}
      title={describeUpdate(t, update, account)}
      detail={<EntryTimestamp author={author} createdAt={update.createdAt} />}
      note={update.note}
      isLast={isLast}
    >
      <MediaGallery
        issueId={issue.id}
        media={issue.media.filter((file) => file.updateId === update.id)}
      />
    </TimelineEntry>
  );
}
