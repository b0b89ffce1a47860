// Each factory returns a value that the generated schemas accept, with `overrides` applied.
import { CATEGORIES } from '../api/contract';

export const TEST_QR_TOKEN = 'AbCdEfGhIjKlMnOpQrSt_1';

let lastIdNumber = 0;

export function createTestId() {
  lastIdNumber += 1;
  return `00000000-0000-4000-8000-${String(lastIdNumber).padStart(12, '0')}`;
}

const HOSPITAL = { id: createTestId(), name: 'Riverside General', timeZone: 'UTC' };
const AREA_ID = createTestId();

function getTimestamp() {
  return new Date().toISOString();
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildHospital(overrides) {
  return { ...HOSPITAL, ...overrides };
}

export function buildAccount(overrides) {
  return {
    id: createTestId(),
    email: 'alex.kim@example.org',
    displayName: 'Alex Kim',
    role: 'user',
    skills: [],
    available: true,
    notificationsEnabled: true,
    locale: 'en',
    hospitalId: HOSPITAL.id,
    hospitalName: HOSPITAL.name,
    hospitalTimeZone: HOSPITAL.timeZone,
    ...overrides,
  };
}

export function buildArea(overrides) {
  return {
    id: createTestId(),
    hospitalId: HOSPITAL.id,
    name: 'Ward 3 Corridor',
    floor: '2',
    active: true,
    ...overrides,
  };
}

export function buildStaffMember(overrides) {
  const displayName = overrides?.displayName ?? 'Maya Rao';
  return {
    id: createTestId(),
    email: 'maya.rao@example.org',
    displayName,
    firstName: displayName.split(' ')[0],
    role: 'staff',
    department: 'Facilities',
    skills: ['maintenance'],
    available: true,
    active: true,
    hasSignedIn: true,
    openTaskCount: 0,
    overdueTaskCount: 0,
    ...overrides,
  };
}

export function buildIssue(overrides) {
  return {
    id: createTestId(),
    issueNumber: 1042,
    areaId: AREA_ID,
    areaName: 'Ward 3 Corridor',
    areaFloor: '2',
    category: 'maintenance',
    description: 'The sink is leaking and the floor is wet.',
    status: 'new',
    version: 1,
    createdAt: getTimestamp(),
    overdue: false,
    needsReassignment: false,
    allowedActions: [],
    ...overrides,
  };
}

export function buildUpdate(overrides) {
  const update = { id: createTestId(), kind: 'created', authorRole: 'user' };
  return { ...update, createdAt: getTimestamp(), ...overrides };
}

export function buildMedia(overrides) {
  return {
    id: createTestId(),
    type: 'image',
    bytes: 1024,
    createdAt: getTimestamp(),
    ...overrides,
  };
}

export function buildIssueDetail(overrides) {
  const detail = { canChangeCategory: false, updates: [buildUpdate()], media: [] };
  return buildIssue({ ...detail, ...overrides });
}

export function buildIssueCounts(overrides) {
  const statusCounts = { new: 0, assigned: 0, inProgress: 0, workDone: 0 };
  return { ...statusCounts, open: 0, overdue: 0, needsReassignment: 0, ...overrides };
}

export function buildStatistics(overrides) {
  return {
    from: '2027-01-03',
    to: '2027-01-09',
    medianSecondsToAssign: 1440,
    medianSecondsToResolve: 11520,
    onTimeShare: 0.93,
    days: [3, 4, 5, 6, 7, 8, 9].map((day) => ({
      date: `2027-01-0${day}`,
      reportedCount: 4,
      resolvedCount: 3,
    })),
    categories: CATEGORIES.map((category, index) => ({ category, issueCount: 10 - 2 * index })),
    areas: [{ areaId: AREA_ID, areaName: 'Ward 3 Corridor', areaFloor: '2', issueCount: 19 }],
    ...overrides,
  };
}

export function buildImportResult(overrides) {
  const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0, refusedCount: 0 };
  return { ...counts, ignoredColumns: [], rows: [], ...overrides };
}

export function buildNotification(overrides) {
  return {
    id: createTestId(),
    issueId: createTestId(),
    title: 'New task #1042',
    body: 'Maintenance in Ward 3 Corridor',
    createdAt: getTimestamp(),
    ...overrides,
  };
}

export function buildAttachment(overrides) {
  const id = createTestId();
  const file = { fileName: `${id}.jpg`, mimeType: 'image/jpeg', bytes: 1024 };
  return { id, type: 'image', ...file, ...overrides };
}

export function buildReportValues(overrides) {
  const description = 'There is a spill near the lifts.';
  return { category: 'cleaning', description, roomLabel: '', attachments: [], ...overrides };
}

export function buildNoteValues(overrides) {
  return { note: 'Waiting for a part.', attachments: [], ...overrides };
}

/** Returns a draft as useDrafts does. `values` is merged with the defaults of its `kind`. */
export function buildDraft({ kind = 'report', values, ...overrides } = {}) {
  const isReport = kind === 'report';
  return {
    id: createTestId(),
    kind,
    issueId: createTestId(),
    createdAt: getTimestamp(),
    area: isReport ? { id: AREA_ID, name: 'Ward 3 Corridor', floor: '2' } : undefined,
    values: isReport ? buildReportValues(values) : buildNoteValues(values),
    status: 'waiting',
    isOffline: true,
    progress: 0,
    uploadProgress: {},
    ...overrides,
  };
}
