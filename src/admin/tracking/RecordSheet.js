import OptionSheet from '../../components/OptionSheet';

/** Picks one record of a list `query`, active records first. `describeRecord` gives its option. */
export default function RecordSheet({ query, describeRecord, value, onChange, ...sheetProps }) {
  const records = [...query.items].sort((left, right) => right.active - left.active);

  return (
    <OptionSheet
      query={query}
      options={records.map((record) => ({ value: record.id, ...describeRecord(record) }))}
      value={value?.id}
      onChange={(recordId) => onChange(records.find(({ id }) => id === recordId))}
      {...sheetProps}
    />
  );
}
