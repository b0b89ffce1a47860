import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import CategoryTile from '../../components/CategoryTile';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { formatIssueNumber, formatIssueTitle } from '../../utils/labels';
import AssignFooter from './AssignFooter';
import AssignNotice from './AssignNotice';
import CandidateListHeader from './CandidateListHeader';
import CandidateRow from './CandidateRow';
import NoCandidatesState from './NoCandidatesState';
import { useAssignment } from './useAssignment';
import { useCandidateSelection } from './useCandidateSelection';

/** Assigns or reassigns `issue`, which is the issue as the admin saw it when opening the sheet. */
export default function AssignSheet({ issue: openedIssue, visible, onClose, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const assignment = useAssignment({ openedIssue, visible, onClose, onSaved });
  const { issue, changedIssue } = assignment;
  const selection = useCandidateSelection({ issue, searchText, isEnabled: visible });

  const issueNumber = formatIssueNumber(issue.issueNumber);
  const isSearchable = !changedIssue && (!selection.isLoaded || selection.candidates.length > 0);
  const { matchingCandidates } = selection;

  function openStaffSetup() {
    onClose();
    navigation.navigate('Tabs', { screen: 'Setup', params: { section: 'staff' } }, { pop: true });
  }

  function selectCandidate(candidate) {
    Keyboard.dismiss();
    assignment.clearError();
    selection.selectCandidate(candidate);
  }

  function renderCandidate({ item: candidate }) {
    return (
      <CandidateRow
        candidate={candidate}
        isSuggested={!changedIssue && selection.isSuggested(candidate)}
        selected={!changedIssue && candidate === selection.selectedCandidate}
        disabled={Boolean(changedIssue) || assignment.isSaving}
        onPress={() => selectCandidate(candidate)}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={
        issue.assignedAt
          ? t('admin:assign.reassignTitle', { issueNumber })
          : t('admin:assign.title', { issueNumber })
      }
      subtitle={formatIssueTitle(issue)}
      leading={<CategoryTile category={issue.category} />}
      listProps={{
        data: matchingCandidates,
        renderItem: renderCandidate,
        keyExtractor: (candidate) => candidate.id,
        ListHeaderComponent: (
          <CandidateListHeader issue={issue} candidateCount={matchingCandidates.length} />
        ),
        ListEmptyComponent: <NoCandidatesState issue={issue} selection={selection} />,
      }}
      footer={
        <AssignFooter
          assignment={assignment}
          selection={selection}
          onClose={onClose}
          onOpenSetup={openStaffSetup}
        />
      }
    >
      <AssignNotice
        changedIssue={changedIssue}
        removedCandidate={selection.removedCandidate}
        error={assignment.error}
      />
      {isSearchable && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('admin:searchStaff')}
        />
      )}
    </Sheet>
  );
}
