import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { callApi } from './api';

/** Returns the account of `email` with a session `token`. */
export async function createSession({ email, name }) {
  const { token } = await callApi(null, 'POST', '/dev/sessions', { email, name });
  return { ...(await callApi({ token }, 'GET', '/me')), token };
}

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@lakeside.example`;
}

async function uploadFile(account, issueId, filePath) {
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('issueId', issueId);
  form.append('file', await openAsBlob(filePath));
  return (await callApi(account, 'POST', '/media', form)).id;
}

function uploadFiles(account, issueId, filePaths) {
  return filePaths && Promise.all(filePaths.map((path) => uploadFile(account, issueId, path)));
}

/** A hospital that belongs to one test. It arranges data through the API. */
export class TestHospital {
  static async create({ name = 'Lakeside General', timeZone = 'UTC' } = {}) {
    const adminEmail = createEmail();
    const { id } = await callApi(null, 'POST', '/dev/hospitals', { name, timeZone, adminEmail });
    return new TestHospital(id, await createSession({ email: adminEmail, name: 'Grace Adeyemi' }));
  }

  constructor(id, admin) {
    this.id = id;
    this.admin = admin;
  }

  addArea(fields) {
    return callApi(this.admin, 'POST', '/areas', {
      name: 'Ward 3 Corridor',
      floor: '2',
      ...fields,
    });
  }

  /** Returns the area that issues use when a test names none. */
  getDefaultArea() {
    this.defaultArea ??= this.addArea({ name: 'Ward 3 Day Room' });
    return this.defaultArea;
  }

  /** Adds a staff record whose owner has not signed in. */
  addStaffRecord(fields) {
    return callApi(this.admin, 'POST', '/staff', {
      email: createEmail(),
      displayName: 'Maya Rao',
      role: 'staff',
      department: 'Facilities',
      skills: ['cleaning', 'maintenance'],
      ...fields,
    });
  }

  async addStaff(fields) {
    const { email, displayName } = await this.addStaffRecord(fields);
    return createSession({ email, name: displayName });
  }

  /** Adds a user who is not linked to any hospital. */
  addUser({ name = 'Priya Shah' } = {}) {
    return createSession({ email: createEmail(), name });
  }

  async reportIssue({ reporter, area, filePaths, ...fields } = {}) {
    const id = randomUUID();
    const account = reporter ?? (await this.addUser());
    return callApi(account, 'POST', '/issues', {
      id,
      qrToken: (area ?? (await this.getDefaultArea())).qrToken,
      category: 'maintenance',
      description: 'The sink is leaking and the floor is wet.',
      mediaIds: await uploadFiles(account, id, filePaths),
      ...fields,
    });
  }

  async applyAction(account, issue, action, { filePaths, ...fields } = {}) {
    return callApi(account, 'POST', `/issues/${issue.id}/transition`, {
      updateId: randomUUID(),
      action,
      mediaIds: await uploadFiles(account, issue.id, filePaths),
      ...fields,
    });
  }

  /** Moves a new issue along the main path until it has `status`. */
  async advanceIssue(issue, status, { assignee, filePaths }) {
    const steps = [
      [this.admin, 'assign', { assigneeId: assignee.id, expectedVersion: issue.version }],
      [assignee, 'start'],
      [assignee, 'work_done', { note: 'Tightened the pipe and dried the floor.', filePaths }],
      [this.admin, 'resolve'],
    ];
    for (const [account, action, fields] of steps) {
      const updatedIssue = await this.applyAction(account, issue, action, fields);
      if (updatedIssue.status === status) return updatedIssue;
    }
    throw new Error(`status "${status}" is not on the main path`);
  }

  backdateIssue(issue, seconds) {
    return callApi(null, 'POST', `/dev/issues/${issue.id}/backdate`, { seconds });
  }

  /** Returns the pushes that the server sent to the device that `account` has registered. */
  async listPushes(account) {
    const { pushId } = await callApi(account, 'GET', '/me');
    const { items } = await callApi(null, 'GET', '/dev/pushes');
    return items.filter((push) => push.pushId === pushId);
  }
}
