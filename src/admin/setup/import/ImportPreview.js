import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Notice from '../../../components/Notice';
import { colors, spacing } from '../../../constants/theme';
import FigureTiles from '../../common/FigureTiles';
import ImportRowCard from './ImportRowCard';
import { outcomeAppearance } from './outcomeAppearance';
import { describePreview } from './previewMessages';

// FlashList would otherwise scroll to keep a row in place when the filter changes.
const CONTENT_POSITION = { disabled: true };

function selectRows(rows, selectedOutcome) {
  const outcomes = selectedOutcome ? [selectedOutcome] : Object.keys(outcomeAppearance);
  return outcomes.flatMap((outcome) => rows.filter((row) => row.outcome === outcome));
}

export default function ImportPreview({ resource, preview }) {
  const { t } = useTranslation();
  const [selectedOutcome, setSelectedOutcome] = useState(null);
  const rows = useMemo(
    () => selectRows(preview.rows, selectedOutcome),
    [preview.rows, selectedOutcome],
  );

  function createTile(outcome) {
    const rowCount = preview[`${outcome}Count`];
    const isSelected = outcome === selectedOutcome;
    const tile = {
      label: t(`setup:import.outcome.${outcome}`),
      value: t('admin:number', { value: rowCount }),
    };
    if (rowCount === 0) {
      return { ...tile, color: colors.meta };
    }
    return {
      ...tile,
      color: outcomeAppearance[outcome].text,
      isSelected,
      onPress: () => setSelectedOutcome(isSelected ? null : outcome),
    };
  }

  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => <ImportRowCard resource={resource} row={item} />}
      keyExtractor={(row) => String(row.rowNumber)}
      getItemType={(row) => row.outcome}
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <Notice announce {...describePreview(t, preview)} />
          {preview.ignoredColumns.length > 0 && (
            <Notice
              variant="warning"
              message={t('setup:import.ignoredColumns', {
                columns: preview.ignoredColumns.join(', '),
              })}
            />
          )}
          <FigureTiles tiles={['added', 'changed'].map(createTile)} />
          <FigureTiles tiles={['unchanged', 'refused'].map(createTile)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  header: { gap: 10, paddingBottom: spacing.card },
});
