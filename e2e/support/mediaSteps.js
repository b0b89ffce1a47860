import path from 'node:path';
import { getButton } from './commonSteps';
import { expect, getFilePath } from './fixtures';

/** Taps Library and chooses `files`: names in e2e/files, or absolute paths. */
export async function chooseFromLibrary(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await (
    await fileChooser
  ).setFiles(files.map((file) => (path.isAbsolute(file) ? file : getFilePath(file))));
}

/** Opens an issue as a tap on a system notification does. */
export async function tapSystemNotification(page, issue) {
  await expect(page.getByRole('tablist').last()).toBeVisible();
  await page.evaluate((issueId) => globalThis.wardwellDev.openPush({ issueId }), issue.id);
}

/** Arranges a task in progress: three photos in the report, two in a note, and a video. */
export async function arrangeIssueWithMedia(hospital) {
  const assignee = await hospital.addStaff();
  const photoPaths = ['sink-before.jpg', 'sink-after.jpg', 'rotated-with-gps.jpg'].map(getFilePath);
  const report = await hospital.reportIssue({ filePaths: photoPaths });
  await hospital.advanceIssue(report, 'in_progress', { assignee });
  await hospital.applyAction(assignee, report, 'note', {
    note: 'Fitted a new seal.',
    filePaths: photoPaths.slice(0, 2),
  });
  const issue = await hospital.applyAction(assignee, report, 'note', {
    note: 'Checking for drips.',
    filePaths: [getFilePath('video-30s.mp4')],
  });
  return { issue, assignee };
}
