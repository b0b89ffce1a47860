import { interceptRequests } from '../support/adminScenario';
import { captureScreen } from '../support/captureScreen';
import { getButton } from '../support/commonSteps';
import { expect, getFilePath, test } from '../support/fixtures';
import { chooseCsvFile, createCsvFile, openSetup } from '../support/setupSteps';

test('importing areas', async ({ hospital, openPhone }) => {
  await hospital.addArea();
  const page = await openPhone(hospital.admin);
  await openSetup(page);
  await getButton(page, 'Import areas').click();
  await chooseCsvFile(page, getFilePath('sink-before.jpg'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'setup-import-file-error');

  await chooseCsvFile(page, getFilePath('areas-clean.csv'));
  await expect(page.getByText('Ready to import.')).toBeVisible();
  await captureScreen(page, 'setup-import-ready');

  await chooseCsvFile(page, createCsvFile(['name,floor,beds', 'Ward 3 Corridor,2,0']));
  await expect(page.getByText('Nothing to import.')).toBeVisible();
  await captureScreen(page, 'setup-import-unchanged');

  await page.context().setOffline(true);
  await captureScreen(page, 'setup-import-offline');
});

test('importing staff', async ({ hospital, openPhone }) => {
  const { email } = await hospital.addStaffRecord();
  const file = createCsvFile([
    'email,name,department,skills',
    `${email},Maya Rao,Ward 5,cleaning`,
    'omar.haddad,Omar Haddad,Ward 3,noise',
    'lena.novak@lakeside.example,Lena Novak,Facilities,plumbing',
    'nora.silva@lakeside.example,Nora Silva,Ward 3,noise',
  ]);
  const page = await openPhone(hospital.admin);
  await openSetup(page, 'Staff');
  await getButton(page, 'Import staff').click();
  await captureScreen(page, 'setup-import');

  await chooseCsvFile(page, file);
  await expect(page.getByText('2 rows need fixing.')).toBeVisible();
  await captureScreen(page, 'setup-import-refused');

  await interceptRequests(page, '/staff/import');
  await chooseCsvFile(page, file);
  await captureScreen(page, 'setup-import-checking');
});
