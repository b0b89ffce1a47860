/** The staff list also holds admins, who take no tasks. */
export function isActiveStaff(member) {
  return member.active && member.role === 'staff';
}
