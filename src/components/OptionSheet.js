import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { matchesSearch } from '../utils/text';
import Button from './Button';
import NoMatchState from './NoMatchState';
import QueryFallback from './QueryFallback';
import RadioRow from './RadioRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

/**
 * Picks one of `options`, or several with `multiple`, in which case `value` is an array.
 * `searchPlaceholder` adds a search field, and `query` the loading and error states of `options`.
 */
export default function OptionSheet({
  visible,
  onClose,
  options,
  value,
  onChange,
  searchPlaceholder,
  multiple = false,
  query,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [checkedValues, setCheckedValues] = useState(value);
  const [wasVisible, setWasVisible] = useState(visible);
  // A list scrolls between the search field and Apply, so that both stay in view.
  const isList = multiple || Boolean(searchPlaceholder);

  if (visible !== wasVisible) {
    setWasVisible(visible);
    setSearchText('');
    setCheckedValues(value);
  }

  function submitValue(nextValue) {
    onClose();
    onChange(nextValue);
  }

  function toggleValue(optionValue) {
    setCheckedValues((values) =>
      values.includes(optionValue)
        ? values.filter((other) => other !== optionValue)
        : [...values, optionValue],
    );
  }

  function renderOption(option) {
    return (
      <RadioRow
        key={option.value}
        multiple={multiple}
        selected={multiple ? checkedValues.includes(option.value) : option.value === value}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        onPress={() => (multiple ? toggleValue(option.value) : submitValue(option.value))}
      />
    );
  }

  function createListProps() {
    return {
      data: options.filter((option) => matchesSearch(searchText, option.label, option.description)),
      keyExtractor: (option) => String(option.value),
      renderItem: ({ item }) => renderOption(item),
      ListEmptyComponent:
        query && !query.data ? <QueryFallback compact query={query} /> : <NoMatchState />,
    };
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      footer={
        multiple && <Button label={t('common:apply')} onPress={() => submitValue(checkedValues)} />
      }
      listProps={isList ? createListProps() : undefined}
      {...sheetProps}
    >
      {Boolean(searchPlaceholder) && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={searchPlaceholder}
        />
      )}
      {!isList && <View style={styles.options}>{options.map(renderOption)}</View>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
