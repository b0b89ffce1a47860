import { useTranslation } from 'react-i18next';

import { CATEGORIES } from '../../api/contract';
import CategoryTile from '../../components/CategoryTile';
import OptionSheet from '../../components/OptionSheet';

export default function CategorySheet(optionSheetProps) {
  const { t } = useTranslation();
  const options = CATEGORIES.map((category) => ({
    value: category,
    label: t(`issue:category.${category}`),
    leading: <CategoryTile category={category} size={36} />,
  }));

  return <OptionSheet options={options} {...optionSheetProps} />;
}
