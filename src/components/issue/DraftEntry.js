import { useTranslation } from 'react-i18next';

import MediaGallery from '../media/MediaGallery';
import { draftAppearance } from './draftAppearance';
import DraftStatus from './DraftStatus';
import EntryTimestamp from './EntryTimestamp';
import TimelineEntry from './TimelineEntry';

/** A note or a "work done" update that has not reached the server. */
export default function DraftEntry({ draft, onEdit }) {
  const { t } = useTranslation();

  return (
    <TimelineEntry
      appearance={draftAppearance[draft.status]}
      title={t(`issue:update.${draft.kind}`)}
      detail={<EntryTimestamp createdAt={draft.createdAt} />}
      note={draft.values.note}
    >
      <MediaGallery media={draft.values.attachments} />
      <DraftStatus draft={draft} onEdit={onEdit} />
    </TimelineEntry>
  );
}
