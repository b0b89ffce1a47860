import { useTranslation } from 'react-i18next';

import { STATUSES } from '../../api/contract';
import IconTile from '../../components/IconTile';
import OptionSheet from '../../components/OptionSheet';
import { statusAppearance } from '../../constants/theme';

export default function StatusSheet(optionSheetProps) {
  const { t } = useTranslation();
  const options = STATUSES.map((status) => ({
    value: status,
    label: t(`issue:status.${status}`),
    leading: (
      <IconTile
        round
        icon={statusAppearance[status].icon}
        tone={statusAppearance[status]}
        size={32}
      />
    ),
  }));

  return <OptionSheet multiple options={options} {...optionSheetProps} />;
}
