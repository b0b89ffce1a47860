import { z } from 'zod';

// A change to the stored shape needs a new version, a migration in parseDraft and a new fixture.
// The shape uses no limit or enum of the contract, so a contract change cannot hide a draft.
const FORMAT_VERSION = 1;

const attachmentSchema = z.looseObject({
  id: z.string(),
  type: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  bytes: z.number(),
});

// Beside `attachments`: `{category, description, roomLabel}` for a report, otherwise `{note}`.
const valuesSchema = z.looseObject({ attachments: z.array(attachmentSchema) });

const draftSchema = z
  .object({
    // Identifies the draft on this device only.
    id: z.string(),
    kind: z.enum(['report', 'note', 'work_done']),
    // `composing` is a half-written form that has never been submitted.
    status: z.enum(['composing', 'waiting', 'failed', 'refused']),
    // The position in the queue. Unlike `createdAt`, it is independent of the device's clock.
    sequence: z.number(),
    createdAt: z.string(),
    // The ids that make a repeated request return its first result.
    issueId: z.string().optional(),
    updateId: z.string().optional(),
    uploads: z.array(
      z.object({ fileName: z.string(), mediaId: z.string(), isUploaded: z.boolean() }),
    ),
    area: z.object({ id: z.string(), name: z.string(), floor: z.string().nullish() }).optional(),
    qrToken: z.string().nullish(),
    // What was submitted, and what has been typed since.
    values: valuesSchema.optional(),
    formValues: valuesSchema.optional(),
    // The final request has been sent at least once.
    mayBeCommitted: z.boolean(),
    // The content changed after that, so the server may hold an earlier version.
    isEdited: z.boolean(),
    errorCode: z.string().optional(),
  })
  .refine((draft) => (draft.status === 'composing' ? draft.formValues : draft.values));

const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), draft: draftSchema });

export function serializeDraft(draft) {
  return JSON.stringify({ version: FORMAT_VERSION, draft });
}

/** Returns null if `text` is damaged or has a version that this release does not know. */
export function parseDraft(text) {
  try {
    return recordSchema.parse(JSON.parse(text)).draft;
  } catch {
    return null;
  }
}
