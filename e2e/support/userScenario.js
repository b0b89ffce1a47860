import { SECONDS_PER_HOUR } from './commonSteps';
import { getFilePath } from './fixtures';

// prettier-ignore
const REPORTS_BY_STATUS = {
  cancelled: { name: 'Outpatients Desk', floor: 'Ground', category: 'staff_shortage', description: 'Nobody is at the desk.', ageHours: 120 },
  rejected: { name: 'Ward 3 Toilets', floor: '2', category: 'noise', description: 'A door keeps banging.', ageHours: 98 },
  resolved: { name: 'Main Entrance', floor: 'Ground', category: 'cleaning', description: 'There is a spill near the lifts.', ageHours: 75 },
  assigned: { name: 'Radiology Waiting Area', floor: '1', description: 'Two ceiling lights are flickering.', ageHours: 27.2 },
  work_done: { name: 'Ward 3 Day Room', floor: '2', description: 'The radiator drips onto the floor.', ageHours: 9 },
  in_progress: { name: 'Ward 3 Corridor', floor: '2', roomLabel: 'Bed 12', ageHours: 1.2, filePaths: [getFilePath('sink-before.jpg')] },
  new: { name: 'Ward 5 Toilets', floor: '3', category: 'cleaning', description: 'The soap dispenser is empty.', ageHours: 0.2 },
};

/** Adds one issue of `reporter` in each status, and returns the issues by status. */
export async function arrangeReports(hospital, { reporter, assignee }) {
  const issues = {};
  for (const [status, { name, floor, ageHours, ...fields }] of Object.entries(REPORTS_BY_STATUS)) {
    const area = await hospital.addArea({ name, floor });
    const issue = await hospital.reportIssue({ reporter, area, ...fields });
    if (status === 'cancelled') {
      await hospital.applyAction(reporter, issue, 'cancel');
    } else if (status === 'rejected') {
      const note = 'This has already been reported, and we are working on it.';
      await hospital.applyAction(hospital.admin, issue, 'reject', { note });
    } else if (status !== 'new') {
      await hospital.advanceIssue(issue, status, { assignee });
    }
    await hospital.backdateIssue(issue, Math.round(ageHours * SECONDS_PER_HOUR));
    issues[status] = issue;
  }
  return issues;
}
