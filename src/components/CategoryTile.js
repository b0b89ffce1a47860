import { categoryAppearance } from '../constants/theme';
import IconTile from './IconTile';

export default function CategoryTile({ category, size }) {
  const appearance = categoryAppearance[category];
  return <IconTile icon={appearance.icon} tone={appearance} size={size} />;
}
