// Short names for the enums and limits that are generated from server/openapi.yaml.
import * as fileLimits from './generated/limits';
import * as schemas from './generated/schemas';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const issueFields = schemas.listIssues200Response.shape.items.element.shape;

export const CATEGORIES = issueFields.category.options;
export const STATUSES = issueFields.status.options;
export const STAFF_ROLES = schemas.createStaffBody.shape.role.options;
export const LOCALES = schemas.getAccount200Response.shape.locale.options;
export const QR_TOKEN_PATTERN = schemas.createIssueBodyQrTokenRegExp;

export const LIMITS = {
  ...fileLimits,
  imageMaxMegabytes: fileLimits.imageMaxBytes / BYTES_PER_MEGABYTE,
  videoMaxMegabytes: fileLimits.videoMaxBytes / BYTES_PER_MEGABYTE,
  importMaxMegabytes: fileLimits.importMaxBytes / BYTES_PER_MEGABYTE,
  descriptionMinLength: schemas.createIssueBodyDescriptionMin,
  descriptionMaxLength: schemas.createIssueBodyDescriptionMax,
  roomLabelMaxLength: schemas.createIssueBodyRoomLabelMax,
  photoMaxCount: schemas.createIssueBodyMediaIdsMax,
  noteMaxLength: schemas.transitionIssueBodyNoteMax,
  areaNameMaxLength: schemas.createAreaBodyNameMax,
  floorMaxLength: schemas.createAreaBodyFloorMax,
  displayNameMaxLength: schemas.createStaffBodyDisplayNameMax,
  emailMaxLength: schemas.createStaffBodyEmailMax,
  departmentMaxLength: schemas.createStaffBodyDepartmentMax,
  searchMaxLength: schemas.listIssuesQuerySearchMax,
  resolvedCountMax: schemas.getIssueCounts200ResponseResolvedMax,
};
