export function canBeSuggested(candidate) {
  return candidate.available && candidate.hasSignedIn;
}

/**
 * Moves the first person who can be suggested to the front of the server's order, where people who
 * have never signed in could push them out of view.
 */
export function createRanking(candidates) {
  const suggestion = candidates.find(canBeSuggested);
  const otherCandidates = candidates.filter((candidate) => candidate !== suggestion);
  return suggestion ? [suggestion, ...otherCandidates] : candidates;
}

/** Returns `candidates` in the order of `ranking`, followed by those that `ranking` lacks. */
export function sortByRanking(candidates, ranking) {
  const indexById = new Map(ranking.map(({ id }, index) => [id, index]));
  const getIndex = ({ id }) => indexById.get(id) ?? ranking.length;
  return [...candidates].sort((left, right) => getIndex(left) - getIndex(right));
}
