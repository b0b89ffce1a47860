import { categoryAppearance, tones } from '../../../constants/theme';
import { joinDetails, preventLineBreaks } from '../../../utils/labels';
import { isActiveStaff } from './isActiveStaff';

/** Returns the `Chip` props that show an admin's role or a staff member's skills. */
export function getMemberChips(t, { role, skills }) {
  if (role === 'admin') {
    return [{ label: t('issue:role.admin'), icon: 'shield-checkmark', tone: tones.primary }];
  }
  if (skills.length === 0) {
    return [{ label: t('setup:staff.noSkills'), icon: 'warning', tone: tones.warning }];
  }
  return skills.map((category) => ({
    label: t(`issue:category.${category}`),
    icon: categoryAppearance[category].icon,
    tone: categoryAppearance[category],
  }));
}

export function formatMemberDetails(t, member) {
  const { department, hasSignedIn, openTaskCount } = member;
  const showsTaskCount = openTaskCount > 0 || (hasSignedIn && isActiveStaff(member));
  return joinDetails(
    department,
    showsTaskCount && preventLineBreaks(t('admin:assign.openTasks', { count: openTaskCount })),
    !hasSignedIn && t('setup:staff.neverSignedIn'),
  );
}
