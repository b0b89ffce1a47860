import PhrasePills from '../../../components/PhrasePills';

const MAX_SUGGESTION_COUNT = 30;

/** Offers the distinct `values` of other records, which keeps their spelling consistent. */
export default function SuggestionPills({ values, formatLabel = String, onSelect }) {
  const phrases = [...new Set(values.filter(Boolean))]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((text) => ({ text, label: formatLabel(text) }));

  return phrases.length > 0 && <PhrasePills phrases={phrases} onSelect={onSelect} />;
}
