import { statusAppearance, tones } from '../../constants/theme';

/** By update kind. */
export const updateAppearance = {
  created: statusAppearance.new,
  assigned: statusAppearance.assigned,
  started: statusAppearance.in_progress,
  note: { icon: 'chatbubble', ...tones.neutral },
  work_done: statusAppearance.work_done,
  sent_back: { icon: 'arrow-undo', ...tones.warning },
  resolved: statusAppearance.resolved,
  rejected: statusAppearance.rejected,
  cancelled: statusAppearance.cancelled,
  category_changed: { icon: 'pricetag', ...tones.neutral },
};

function describeAssignment(t, update, account) {
  if (update.assigneeId === account.id) {
    return t('issue:update.assignedToYou');
  }
  return update.assigneeFirstName
    ? t('issue:update.assignedTo', { name: update.assigneeFirstName })
    : t('issue:update.assigned');
}

/** Returns the timeline sentence for `update`, addressed to `account`. */
export function describeUpdate(t, update, account) {
  const isReporter = account.role === 'user';

  switch (update.kind) {
    case 'created':
      return isReporter ? t('issue:update.createdByYou') : t('issue:update.created');
    case 'cancelled':
      return isReporter ? t('issue:update.cancelledByYou') : t('issue:update.cancelled');
    case 'assigned':
      return describeAssignment(t, update, account);
    case 'category_changed':
      return t('issue:update.category_changed', {
        category: t(`issue:category.${update.category}`),
        previousCategory: t(`issue:category.${update.previousCategory}`),
      });
    default:
      return t(`issue:update.${update.kind}`);
  }
}
