import * as schemas from '../../src/api/generated/schemas';

function repeatToLength(text, length) {
  return `${text.repeat(length).slice(0, length - 1)}s`;
}

/** The longest text that each field accepts. */
export const LONGEST_TEXTS = {
  areaName: repeatToLength('Cardiothoracic Rehabilitation Waiting ', schemas.createAreaBodyNameMax),
  floor: repeatToLength('Lower Ground Mezzanine ', schemas.createAreaBodyFloorMax),
  displayName: repeatToLength('Maximiliana Venkataraman ', schemas.createStaffBodyDisplayNameMax),
  department: repeatToLength('Environmental Services ', schemas.createStaffBodyDepartmentMax),
  description: repeatToLength(
    'Water drips from the ceiling. ',
    schemas.createIssueBodyDescriptionMax,
  ),
  roomLabel: repeatToLength('Bed 12 beside the window ', schemas.createIssueBodyRoomLabelMax),
  note: repeatToLength('Replaced the seal and checked it. ', schemas.transitionIssueBodyNoteMax),
};
