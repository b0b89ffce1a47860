/** Returns the `Notice` props that say whether the previewed file can be imported. */
export function describePreview(t, { rows, addedCount, changedCount, refusedCount }) {
  if (refusedCount > 0) {
    return {
      variant: 'danger',
      title: t('setup:import.refusedTitle', { count: refusedCount }),
      message: t('setup:import.refusedMessage'),
    };
  }
  if (addedCount + changedCount > 0) {
    return {
      variant: 'success',
      title: t('setup:import.readyTitle'),
      message: t('setup:import.readyMessage'),
    };
  }
  return {
    variant: 'info',
    title: t('setup:import.nothingTitle'),
    message: t(rows.length === 0 ? 'setup:import.noRowsMessage' : 'setup:import.unchangedMessage'),
  };
}

function formatColumn(t, column) {
  return t(`setup:import.column.${column}`);
}

export function describeChangedColumns(t, changedColumns) {
  const columns = changedColumns.map((column) => formatColumn(t, column)).join(', ');
  return t('setup:import.changedColumns', { columns });
}

/** A column can have its own text for `code`, selected through i18next's `context`. */
export function describeRowError(t, { code, column, value, maxLength, firstRowNumber }) {
  return t(`setup:import.rowError.${code}`, {
    context: column,
    column: column && formatColumn(t, column),
    value,
    maxLength,
    firstRowNumber,
  });
}
