import { useTranslation } from 'react-i18next';

import CategorySheet from '../common/CategorySheet';
import AreaSheet from './AreaSheet';
import AssigneeSheet from './AssigneeSheet';
import PeriodSheet from './PeriodSheet';
import StatusSheet from './StatusSheet';

const sheetsByFilterName = {
  period: PeriodSheet,
  status: StatusSheet,
  category: CategorySheet,
  area: AreaSheet,
  assignee: AssigneeSheet,
};

/** Edits `filters[filterName]`. */
export default function FilterSheet({ filterName, filters, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const ValueSheet = sheetsByFilterName[filterName];

  return (
    <ValueSheet
      title={t(`admin:filters.name.${filterName}`)}
      value={filters[filterName]}
      onChange={(value) => onChange({ [filterName]: value })}
      {...sheetProps}
    />
  );
}
