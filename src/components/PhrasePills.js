import Pill from './Pill';
import PillRow from './PillRow';

export default function PhrasePills({ phrases, onSelect, wrap }) {
  return (
    <PillRow wrap={wrap}>
      {phrases.map(({ label, text }) => (
        <Pill key={label} icon="add" label={label} onPress={() => onSelect(text)} />
      ))}
    </PillRow>
  );
}
