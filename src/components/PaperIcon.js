import Icon from './Icon';

// Paper and its date picker request icons by their Material names.
const ioniconNames = {
  check: 'checkmark',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
};

export default function PaperIcon({ name, size, color }) {
  return <Icon name={ioniconNames[name] ?? name} size={size} color={color} />;
}
