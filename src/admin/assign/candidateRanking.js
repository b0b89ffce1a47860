export function canBeSuggested(candidate) {
  return candidate.available && candidate.hasSignedIn;
}

/** Returns `candidates` in the order of `ranking`, followed by those that `ranking` lacks. */
export function sortByRanking(candidates, ranking) {
  const indexById = new Map(ranking.map(({ id }, index) => [id, index]));
  const getIndex = ({ id }) => indexById.get(id) ?? ranking.length;
  return [...candidates].sort((left, right) => getIndex(left) - getIndex(right));
}
