import * as schemas from '../api/generated/schemas';
import * as factories from './factories';

const { buildPage } = factories;

it.each([
  ['buildAccount', schemas.getAccount200Response, factories.buildAccount()],
  ['buildHospital', schemas.listHospitals200Response, buildPage([factories.buildHospital()])],
  ['buildArea', schemas.listAreas200Response, buildPage([factories.buildArea()])],
  ['buildStaffMember', schemas.listStaff200Response, buildPage([factories.buildStaffMember()])],
  ['buildIssue', schemas.listIssues200Response, buildPage([factories.buildIssue()])],
  [
    'buildIssueDetail',
    schemas.getIssue200Response,
    factories.buildIssueDetail({ media: [factories.buildMedia()] }),
  ],
  ['buildIssueCounts', schemas.getIssueCounts200Response, factories.buildIssueCounts()],
  ['buildStatistics', schemas.getIssueStatistics200Response, factories.buildStatistics()],
  ['buildImportResult', schemas.importAreas200Response, factories.buildImportResult()],
  [
    'buildNotification',
    schemas.listNotifications200Response,
    buildPage([factories.buildNotification()]),
  ],
])('%s matches the contract', (_name, schema, value) => {
  expect(schema.parse(value)).toEqual(value);
});
