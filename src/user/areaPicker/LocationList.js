import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import QueryList from '../../components/QueryList';
import SearchField from '../../components/SearchField';
import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';
import Text from '../../components/Text';
import { colors, radii, spacing } from '../../constants/theme';

const ROW_HEIGHT = 60;
const SKELETON_ROW_COUNT = 6;

/** A searchable list of areas or hospitals. `findRows(searchText)` returns the rows to show. */
export default function LocationList({
  query,
  findRows,
  icon,
  searchPlaceholder,
  emptyTitle,
  header,
  onSelect,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderLocation({ item }) {
    return (
      <Card onPress={() => onSelect(item)} style={styles.row}>
        <IconTile icon={icon} size={38} />
        <Text variant="cardTitle" style={styles.name}>
          {item.name}
        </Text>
        <Icon name="chevron-forward" size={18} color={colors.meta} />
      </Card>
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={searchPlaceholder}
        style={styles.search}
      />
      <QueryList
        query={query}
        items={findRows(searchText)}
        renderItem={renderLocation}
        header={header}
        isFiltered={query.items.length > 0}
        emptyState={
          <EmptyState
            icon={`${icon}-outline`}
            title={emptyTitle}
            message={t('user:picker.emptyMessage')}
          />
        }
        skeleton={
          <SkeletonGroup>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
              <Skeleton key={index} height={ROW_HEIGHT} radius={radii.card} />
            ))}
          </SkeletonGroup>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  name: { flex: 1 },
});
