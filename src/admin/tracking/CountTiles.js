import { useTranslation } from 'react-i18next';

import { colors, statusAppearance } from '../../constants/theme';
import FigureTiles from '../common/FigureTiles';
import { hasExactStatuses, OPEN_STATUSES } from './issueFilters';

const CLEARED_TILE_FILTERS = { status: [], overdue: false };

/** Pressing a tile replaces the status and overdue filters. Pressing it again clears them. */
export default function CountTiles({ counts, filters, onChange }) {
  const { t } = useTranslation();

  function createTile({ count, tileFilters, ...tile }) {
    return {
      ...tile,
      value: counts && t('admin:number', { value: count }),
      onPress: () => onChange({ ...CLEARED_TILE_FILTERS, ...(!tile.isSelected && tileFilters) }),
    };
  }

  const tiles = [
    createTile({
      label: t('admin:filters.open'),
      count: counts?.open,
      color: colors.primary,
      tileFilters: { status: OPEN_STATUSES },
      isSelected: hasExactStatuses(filters, OPEN_STATUSES),
    }),
    createTile({
      label: t('admin:filters.name.overdue'),
      count: counts?.overdue,
      color: colors.danger,
      tileFilters: { overdue: true },
      isSelected: filters.overdue,
    }),
    createTile({
      label: t('admin:filters.toConfirm'),
      count: counts?.workDone,
      color: statusAppearance.work_done.text,
      tileFilters: { status: ['work_done'] },
      isSelected: hasExactStatuses(filters, ['work_done']),
    }),
  ];

  return <FigureTiles tiles={tiles} />;
}
