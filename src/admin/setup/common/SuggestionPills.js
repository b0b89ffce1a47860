import { useSelector } from '@tanstack/react-form';

import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';

const MAX_SUGGESTION_COUNT = 30;

/** Fills the field `name` with one of the `values` of other records, for consistent spelling. */
export default function SuggestionPills({ form, name, values, formatLabel = String }) {
  const fieldValue = useSelector(form.store, (state) => state.values[name]);
  const suggestions = [...new Set(values.filter(Boolean))].slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <PillRow>
      {suggestions.map((suggestion) => (
        <Pill
          key={suggestion}
          label={formatLabel(suggestion)}
          selected={suggestion === fieldValue}
          onPress={() => form.setFieldValue(name, suggestion)}
        />
      ))}
    </PillRow>
  );
}
