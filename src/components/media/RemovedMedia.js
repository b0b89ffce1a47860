import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import Chip from '../Chip';

/** Marks a file that an admin removed, and erases this phone's cached copy of it. */
export default function RemovedMedia({ media }) {
  const { t } = useTranslation();
  const { crashReporter, mediaSources } = useServices();

  useEffect(() => {
    mediaSources.evictImage(media.id).catch(crashReporter.recordError);
  }, [crashReporter, mediaSources, media.id]);

  return <Chip icon="eye-off" label={t(`media:removed.${media.type}`)} />;
}
