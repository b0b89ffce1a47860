import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import SettingGroup from '../../components/SettingGroup';
import SettingRow from '../../components/SettingRow';
import Sheet from '../../components/Sheet';
import { useActionBlock } from '../../hooks/useActionBlock';
import { useCategoryChange } from '../../hooks/useCategoryChange';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useSnackbar } from '../../hooks/useSnackbar';
import { formatFloor, formatIssueNumber, formatIssueTitle, joinDetails } from '../../utils/labels';
import CategorySheet from '../common/CategorySheet';

/** The header button for the less common actions, with their sheets. */
export default function IssueMenu({ issue, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionBlock = useActionBlock(issue.id);
  const categoryChange = useCategoryChange();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A snapshot, so that a change made while the category sheet is open causes a conflict.
  const [editedIssue, setEditedIssue] = useState(null);

  function openCategorySheet() {
    setIsMenuOpen(false);
    setEditedIssue(issue);
  }

  function openAreaIssues() {
    setIsMenuOpen(false);
    navigation.navigate('FilteredIssues', {
      title: issue.areaName,
      subtitle: joinDetails(formatFloor(issue.areaFloor), t('admin:detail.areaIssuesOrder')),
      requestFilters: { areaId: issue.areaId },
    });
  }

  async function changeCategory(category) {
    if (category === editedIssue.category) {
      return;
    }
    try {
      onSaved(await categoryChange.mutateAsync({ issue: editedIssue, category }));
      showSnackbar(
        t('admin:detail.categorySuccess', { category: t(`issue:category.${category}`) }),
      );
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('admin:detail.moreActions')}
        loading={categoryChange.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <Sheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('admin:detail.moreActions')}
        subtitle={joinDetails(formatIssueTitle(issue), formatIssueNumber(issue.issueNumber))}
      >
        <SettingGroup>
          {issue.canChangeCategory && (
            <SettingRow
              icon="pricetag"
              label={t('admin:detail.correctCategory')}
              description={actionBlock?.message ?? t(`issue:category.${issue.category}`)}
              onPress={actionBlock ? undefined : openCategorySheet}
            />
          )}
          <SettingRow
            icon="location"
            label={t('admin:detail.areaIssues')}
            description={t('admin:detail.areaIssuesHint')}
            onPress={openAreaIssues}
          />
        </SettingGroup>
      </Sheet>
      <CategorySheet
        visible={editedIssue !== null}
        onClose={() => setEditedIssue(null)}
        title={t('admin:detail.correctCategory')}
        subtitle={t('admin:detail.categoryHint')}
        value={editedIssue?.category}
        onChange={changeCategory}
      />
    </>
  );
}
