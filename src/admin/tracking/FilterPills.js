import { useTranslation } from 'react-i18next';

import Pill from '../../components/Pill';
import PillRow from '../../components/PillRow';
import { useHospitalDate } from '../../hooks/useHospitalDate';
import ActiveFilterPill from './ActiveFilterPill';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  hasExactStatuses,
  isFilterActive,
  OPEN_STATUSES,
} from './issueFilters';
import { formatPeriod } from './periods';

const PILL_FILTER_NAMES = ['period', 'status', 'category', 'area', 'assignee'];

function formatStatuses(t, filters) {
  if (hasExactStatuses(filters, OPEN_STATUSES)) {
    return t('admin:filters.open');
  }
  const [firstStatus, ...otherStatuses] = filters.status;
  const firstLabel = t(`issue:status.${firstStatus}`);
  return otherStatuses.length > 0 ? `${firstLabel} +${otherStatuses.length}` : firstLabel;
}

function formatFilterValue(t, filters, name, today) {
  switch (name) {
    case 'period':
      return formatPeriod(t, filters.period, today);
    case 'status':
      return formatStatuses(t, filters);
    case 'category':
      return t(`issue:category.${filters.category}`);
    case 'area':
      return filters.area.name;
    default:
      return filters.assignee.displayName;
  }
}

export default function FilterPills({ filters, onEdit, onChange, onClearAll }) {
  const { t } = useTranslation();
  const today = useHospitalDate();
  const activeNames = PILL_FILTER_NAMES.filter((name) => isFilterActive(filters, name));
  const inactiveNames = PILL_FILTER_NAMES.filter((name) => !isFilterActive(filters, name));

  return (
    // Active filters come first, and the key scrolls the row back to them.
    <PillRow key={activeNames.join()}>
      {countActiveFilters(filters) > 1 && (
        <Pill icon="close-circle" label={t('admin:filters.clearAll')} onPress={onClearAll} />
      )}
      {activeNames.map((name) => (
        <ActiveFilterPill
          key={name}
          filterName={t(`admin:filters.name.${name}`)}
          valueLabel={formatFilterValue(t, filters, name, today)}
          onEdit={() => onEdit(name)}
          onClear={() => onChange({ [name]: EMPTY_FILTERS[name] })}
        />
      ))}
      {inactiveNames.map((name) => (
        <Pill
          key={name}
          label={t(`admin:filters.name.${name}`)}
          trailingIcon="chevron-down"
          onPress={() => onEdit(name)}
        />
      ))}
    </PillRow>
  );
}
