import { useState } from 'react';

import { useAssignCandidates } from '../../hooks/useAssignCandidates';
import { matchesSearch } from '../../utils/text';
import { canBeSuggested, createRanking, sortByRanking } from './candidateRanking';

/**
 * Lists the people who can take `issue`, and tracks which one is selected. The order and the
 * suggestion are fixed by the first completed fetch, so a live refresh updates the rows but never
 * moves one or changes the selection.
 */
export function useCandidateSelection({ issue, searchText, isEnabled }) {
  const query = useAssignCandidates(isEnabled ? issue.category : undefined);
  const [ranking, setRanking] = useState(null);
  const [chosenCandidate, setChosenCandidate] = useState(null);
  const eligibleCandidates = query.items.filter(({ id }) => id !== issue.assigneeId);

  if (!ranking && query.data && !query.isFetching) {
    setRanking(createRanking(eligibleCandidates));
  }

  const candidates = ranking ? sortByRanking(eligibleCandidates, ranking) : [];
  const matchingCandidates = candidates.filter(({ displayName, department }) =>
    matchesSearch(searchText, displayName, department),
  );
  const suggestion = ranking?.find(canBeSuggested);
  const selection = chosenCandidate ?? suggestion;
  const isSelected = ({ id }) => id === selection?.id;

  function resetSelection() {
    setRanking(null);
    setChosenCandidate(null);
  }

  return {
    query,
    isLoaded: Boolean(ranking && query.data),
    candidates,
    matchingCandidates,
    /** Undefined while the search hides that person, so that nobody unseen is confirmed. */
    selectedCandidate: matchingCandidates.find(isSelected),
    /** The selected person, once a refresh has removed them from the list. */
    removedCandidate: candidates.some(isSelected) ? undefined : selection,
    isSuggested: (candidate) => candidate.id === suggestion?.id && canBeSuggested(candidate),
    selectCandidate: setChosenCandidate,
    resetSelection,
  };
}
