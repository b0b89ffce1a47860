import { z } from 'zod';

import { CATEGORIES, LIMITS, STAFF_ROLES } from './contract';

/** Counts as the server does: code points, after trimming. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

function createTextSchema(t, { requiredMessage, minLength = 0, maxLength }) {
  function findError(text) {
    const length = countCharacters(text);
    if (length < minLength) return t('errors:form.tooShort', { minLength });
    if (length === 0) return requiredMessage;
    if (length > maxLength) return t('errors:form.tooLong', { maxLength });
    return undefined;
  }

  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = findError(text);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

function createAttachmentsSchema(t) {
  const maxCount = LIMITS.photoMaxCount;
  return z.array(z.any()).max(maxCount, t('errors:form.tooManyPhotos', { maxCount }));
}

export function createReportSchema(t) {
  return z.object({
    category: z.enum(CATEGORIES, t('errors:form.categoryRequired')),
    description: createTextSchema(t, {
      minLength: LIMITS.descriptionMinLength,
      maxLength: LIMITS.descriptionMaxLength,
    }),
    roomLabel: createTextSchema(t, { maxLength: LIMITS.roomLabelMaxLength }),
    attachments: createAttachmentsSchema(t),
  });
}

export function createNoteSchema(t) {
  return z.object({
    note: createTextSchema(t, {
      requiredMessage: t('errors:form.noteRequired'),
      maxLength: LIMITS.noteMaxLength,
    }),
    attachments: createAttachmentsSchema(t),
  });
}

export function createReasonSchema(t) {
  return z.object({
    note: createTextSchema(t, {
      requiredMessage: t('errors:form.reasonRequired'),
      maxLength: LIMITS.noteMaxLength,
    }),
  });
}

export function createAreaSchema(t) {
  return z.object({
    name: createTextSchema(t, {
      requiredMessage: t('errors:form.nameRequired'),
      maxLength: LIMITS.areaNameMaxLength,
    }),
    floor: createTextSchema(t, { maxLength: LIMITS.floorMaxLength }),
  });
}

export function createStaffSchema(t) {
  return z.object({
    email: createTextSchema(t, { maxLength: LIMITS.emailMaxLength }).pipe(
      z.email(t('errors:form.emailInvalid')),
    ),
    displayName: createTextSchema(t, {
      requiredMessage: t('errors:form.nameRequired'),
      maxLength: LIMITS.displayNameMaxLength,
    }),
    role: z.enum(STAFF_ROLES, t('errors:form.roleRequired')),
    department: createTextSchema(t, { maxLength: LIMITS.departmentMaxLength }),
    skills: z.array(z.enum(CATEGORIES)),
  });
}
