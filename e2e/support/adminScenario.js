import { patchStaff } from './adminSteps';
import { SECONDS_PER_HOUR } from './commonSteps';
import { getFilePath } from './fixtures';
import { LONGEST_TEXTS } from './longestTexts';
import { createSession } from './TestHospital';

const SKILLS = ['cleaning', 'maintenance', 'noise'];

// Issues by name. One with an `assigneeName` is advanced to its `status`.
// prettier-ignore
const ISSUES = {
  lights: { areaName: 'Radiology Waiting Area', description: 'Two ceiling lights are flickering.', ageHours: 27.2, status: 'assigned', assigneeName: 'lena' },
  television: { areaName: 'Ward 3 Lounge', category: 'noise', description: 'The television is very loud at night.', ageHours: 9, status: 'in_progress', assigneeName: 'omar' },
  bins: { areaName: 'Maternity Lounge', category: 'cleaning', description: 'The bins have not been emptied.', ageHours: 5, status: 'assigned', assigneeName: 'ben' },
  repairedSink: { areaName: 'Ward 5 Toilets', ageHours: 3.3, status: 'work_done', assigneeName: 'maya', filePaths: [getFilePath('sink-before.jpg')] },
  sink: { areaName: 'Ward 3 Corridor', roomLabel: 'Bed 12', ageHours: 2.42, filePaths: [getFilePath('sink-before.jpg')] },
  door: { areaName: 'ICU Waiting Room', category: 'noise', description: 'A door keeps banging.', ageHours: 1.69 },
  desk: { areaName: 'Outpatients Desk', category: 'staff_shortage', description: 'Nobody is at the desk.', ageHours: 0.34 },
};

export function createSeededAdminSession() {
  return createSession({ email: 'admin@riverside.example', name: 'Admin' });
}

async function addStaffMembers(hospital) {
  const addMember = (displayName, department, fields) =>
    hospital.addStaff({ displayName, department, skills: SKILLS, ...fields });
  const staff = {
    maya: await addMember('Maya Rao', 'Facilities'),
    omar: await addMember('Omar Haddad', 'Ward 3'),
    lena: await addMember('Lena Novak', 'Facilities'),
    ben: await addMember('Ben Cole', 'Housekeeping'),
    sam: await addMember('Sam Okoro', 'Ward 5', { available: false }),
  };
  await hospital.addStaffRecord({ displayName: 'Nora Silva', department: 'Ward 3' });
  return staff;
}

/** Fills `hospital` with staff in every availability state and issues in every open status. */
export async function arrangeAdminScenario(hospital) {
  const staff = await addStaffMembers(hospital);
  const issues = {};

  for (const [name, { areaName, ageHours, status, assigneeName, ...fields }] of Object.entries(
    ISSUES,
  )) {
    const area = await hospital.addArea({ name: areaName });
    issues[name] = await hospital.reportIssue({ area, ...fields });
    if (assigneeName) {
      issues[name] = await hospital.advanceIssue(issues[name], status, {
        assignee: staff[assigneeName],
        filePaths: [getFilePath('sink-after.jpg')],
      });
    }
    await hospital.backdateIssue(issues[name], Math.round(ageHours * SECONDS_PER_HOUR));
  }
  await patchStaff(hospital, staff.ben, { active: false });
  return { staff, issues };
}

/** Adds an issue that needs reassignment, with the longest text in every field. */
export async function arrangeLongestTexts(hospital) {
  const { areaName, floor, displayName, department, description, roomLabel } = LONGEST_TEXTS;
  const area = await hospital.addArea({ name: areaName, floor });
  const assignee = await hospital.addStaff({ displayName, department });
  await hospital.addStaff({ displayName, department });
  const issue = await hospital.reportIssue({ area, description, roomLabel });
  await hospital.advanceIssue(issue, 'assigned', { assignee });
  await patchStaff(hospital, assignee, { active: false });
  return issue;
}

/** Holds the requests to `pathname`. The result fails them, or lets later ones through. */
export async function interceptRequests(page, pathname) {
  const matchesPath = (url) => url.pathname.endsWith(pathname);
  let failRequests;
  const failurePromise = new Promise((resolve) => (failRequests = resolve));

  await page.route(matchesPath, async (route) => {
    await failurePromise;
    await route.fulfill({ status: 500, json: { code: 'internal_error', message: 'test failure' } });
  });
  return { failRequests, restoreRequests: () => page.unroute(matchesPath) };
}
