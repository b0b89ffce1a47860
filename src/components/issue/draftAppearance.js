import { colors, statusAppearance, tones } from '../../constants/theme';

/** By draft status. */
export const draftAppearance = {
  waiting: statusAppearance.draft,
  sending: { icon: 'cloud-upload', ...tones.primary, stripe: colors.primary },
  failed: statusAppearance.overdue,
  refused: { ...statusAppearance.overdue, icon: 'close-circle' },
};
