import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';

import { createDraftHarness } from '../testing/draftHarness';
import { createTestId } from '../testing/factories';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 50 };
const ISSUE_IDS = [createTestId(), createTestId()];

const draftPlansArbitrary = array(
  record({
    kind: constantFrom('report', 'note', 'work_done'),
    issueId: constantFrom(...ISSUE_IDS),
    photoCount: integer({ min: 0, max: 4 }),
  }),
  { minLength: 1, maxLength: 5 },
).map((plans) => plans.map((plan, index) => ({ ...plan, text: `Draft number ${index}` })));

// One entry for each request: what happens to the app during it, and what happens to the request.
const interruptionsArbitrary = array(
  record({
    event: constantFrom('none', 'none', 'none', 'kill', 'disconnect'),
    fault: constantFrom(undefined, 'lose_request', 'lose_response', 'service_unavailable'),
  }),
  { maxLength: 30, size: 'max' },
);

async function deliverWithInterruptions(plans, interruptions) {
  const harness = await createDraftHarness({ isOnline: false });
  for (const { kind, issueId, photoCount, text } of plans) {
    const attachments = await harness.storePhotos(photoCount);
    if (kind === 'report') await harness.submitReport({ description: text, attachments });
    else await harness.submitNote({ kind, issueId, note: text, attachments });
  }

  const remainingInterruptions = [...interruptions];
  harness.server.injectFault = () => {
    const { event, fault } = remainingInterruptions.shift() ?? {};
    if (event === 'kill') harness.service.stopService();
    if (event === 'disconnect') harness.setOnline(false);
    return fault;
  };

  // Each round uses up at least one interruption, or finishes the queue.
  for (let round = 0; round <= interruptions.length; round += 1) {
    await harness.setOnline(true);
    for (const { id } of harness.listDrafts()) await harness.service.retryDraft(id);
    await harness.restartApp();
    if (harness.listDrafts().length === 0) break;
  }
  return harness;
}

function assertAfterDelivery(checkResult) {
  const property = asyncProperty(draftPlansArbitrary, interruptionsArbitrary, async (...inputs) =>
    checkResult(await deliverWithInterruptions(...inputs), inputs[0]),
  );
  return assert(property, PROPERTY_OPTIONS);
}

describe('a queue that is interrupted at random steps', () => {
  it('delivers each draft exactly once, with its photos', async () => {
    await assertAfterDelivery(({ server }, plans) => {
      const expectedCommits = plans.map((plan) => [plan.text, plan.photoCount]);
      const actualCommits = server.commits.map((body) => [
        body.description ?? body.note,
        body.mediaIds.length,
      ]);
      expect(actualCommits.sort()).toEqual(expectedCommits);
      expect(server.mediaIds).toEqual(new Set(server.commits.flatMap((body) => body.mediaIds)));
    });
  });

  it("keeps each issue's notes in order", async () => {
    await assertAfterDelivery((harness, plans) => {
      const expectedTexts = plans
        .filter((plan) => plan.kind !== 'report' && plan.issueId === ISSUE_IDS[0])
        .map((plan) => plan.text);
      const actualTexts = harness
        .listCommittedTexts()
        .filter((text) => expectedTexts.includes(text));
      expect(actualTexts).toEqual(expectedTexts);
    });
  });

  it('leaves no draft or file on the device', async () => {
    await assertAfterDelivery(async (harness) => {
      expect(harness.listDrafts()).toEqual([]);
      expect(await harness.listFileNames()).toEqual([]);
    });
  });
});
