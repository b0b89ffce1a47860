import { tones } from '../../../constants/theme';

/** By import outcome, in the order in which the preview lists rows. */
export const outcomeAppearance = {
  refused: { icon: 'alert-circle', ...tones.danger },
  changed: { icon: 'create', ...tones.primary },
  added: { icon: 'add-circle', ...tones.success },
  unchanged: { icon: 'checkmark', ...tones.neutral },
};
