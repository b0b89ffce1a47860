import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionSheet from '../../components/OptionSheet';
import { useHospitalDate } from '../../hooks/useHospitalDate';
import DateRangeModal from './DateRangeModal';
import { formatPeriod, PRESET_DAY_COUNTS, resolvePeriod } from './periods';

const CUSTOM_OPTION = 'custom';

export default function PeriodSheet({ value: period, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const today = useHospitalDate();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const customRange = period?.from ? period : undefined;

  const options = [
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      value: dayCount,
      label: formatPeriod(t, { dayCount }, today),
      description: formatPeriod(t, resolvePeriod({ dayCount }, today), today),
    })),
    {
      value: CUSTOM_OPTION,
      label: t('admin:filters.customRange'),
      description: customRange
        ? formatPeriod(t, customRange, today)
        : t('admin:filters.customRangeHint'),
    },
  ];

  function selectOption(option) {
    if (option === CUSTOM_OPTION) {
      setIsCalendarOpen(true);
    } else {
      onChange({ dayCount: option });
    }
  }

  function applyRange(range) {
    setIsCalendarOpen(false);
    onChange(range);
  }

  return (
    <>
      <OptionSheet
        subtitle={t('admin:filters.periodHint')}
        options={options}
        value={customRange ? CUSTOM_OPTION : period?.dayCount}
        onChange={selectOption}
        {...sheetProps}
      />
      {isCalendarOpen && (
        <DateRangeModal
          initialRange={customRange}
          today={today}
          onApply={applyRange}
          onCancel={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
