import { useState } from 'react';

import { isActiveStaff } from '../staff/isActiveStaff';

/**
 * The guide appears when the hospital lacks areas or staff, and then stays for its last step until
 * `onFinish` is called. `areas` and `members` are undefined until they have loaded.
 */
export function useSetupGuide(areas, members) {
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const completedSteps = {
    areas: areas?.some((area) => area.active),
    staff: members?.some(isActiveStaff),
  };
  const lacksRecords = Boolean(areas && members) && !(completedSteps.areas && completedSteps.staff);

  if (lacksRecords && !isGuideVisible) {
    setIsGuideVisible(true);
  }
  return { isGuideVisible, completedSteps, onFinish: () => setIsGuideVisible(false) };
}
