import { buildIssueDetail, buildMedia, buildUpdate } from './factories';
import { buildFailureResponse, mockRawResponse } from './mockApi';

/**
 * Answers the three routes that drafts use. It models only what the queue relies on: a repeated
 * id returns the first result, and an unknown media id is refused.
 *
 * `server.injectFault({type: 'upload' | 'post', body})` may return or resolve to 'lose_request',
 * 'lose_response' or an error code.
 */
export function createFakeDraftServer(mediaFiles) {
  const issuesById = new Map();
  const server = {
    mediaIds: new Set(),
    // The body of each report and note that was written, in order.
    commits: [],
    injectFault: () => undefined,
  };

  async function handleRequest(request, createResponse) {
    const fault = await server.injectFault(request);
    if (!fault) return createResponse();
    if (fault === 'lose_response') createResponse();
    if (fault.startsWith('lose_')) throw new Error(`Injected fault=${fault}`);
    return buildFailureResponse(fault);
  }

  function commitOnce(body, issue, isRepeated) {
    if (isRepeated) return { status: 200, data: issue };
    if (!body.mediaIds.every((id) => server.mediaIds.has(id))) {
      return buildFailureResponse('media_not_found');
    }
    const { updateId, action, note } = body;
    if (updateId) issue.updates.push(buildUpdate({ id: updateId, kind: action, note }));
    issue.media.push(...body.mediaIds.map((id) => buildMedia({ id, updateId })));
    issuesById.set(issue.id, issue);
    server.commits.push(body);
    return { status: 200, data: issue };
  }

  function commitReport(body) {
    const issue = issuesById.get(body.id) ?? buildIssueDetail(body);
    return commitOnce(body, issue, issuesById.has(body.id));
  }

  function commitNote(issueId, body) {
    const issue = issuesById.get(issueId) ?? buildIssueDetail({ id: issueId });
    const isRepeated = issue.updates.some(({ id }) => id === body.updateId);
    return commitOnce(body, issue, isRepeated);
  }

  function storeUpload({ id }) {
    server.mediaIds.add(id);
    return { status: 201, data: { id, objectKey: id, type: 'image', bytes: 1024 } };
  }

  mockRawResponse('POST /issues', ({ body }) =>
    handleRequest({ type: 'post', body }, () => commitReport(body)),
  );
  mockRawResponse('POST /issues/{id}/transition', ({ path, body }) =>
    handleRequest({ type: 'post', body }, () => commitNote(path.split('/')[2], body)),
  );
  mediaFiles.uploadFile.mockImplementation(async ({ accountId, fileName, fields }) => {
    if (!(await mediaFiles.listFileNames(accountId)).includes(fileName)) {
      throw Object.assign(new Error(`Missing fileName=${fileName}`), { code: 'file_missing' });
    }
    const request = { type: 'upload', body: fields };
    const { status, data } = await handleRequest(request, () => storeUpload(fields));
    return { status, body: JSON.stringify(data) };
  });

  return server;
}
