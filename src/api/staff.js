import { sendRequest } from './client';
import {
  createStaff201Response,
  listStaff200Response,
  updateStaff200Response,
} from './generated/schemas';

/** With `skill`, returns the eligible assignees in rank order. */
export async function listStaff(skill) {
  const params = { skill };
  const { items } = await sendRequest({ url: '/staff', params, schema: listStaff200Response });
  return items;
}

export function createStaff(member) {
  return sendRequest({
    method: 'POST',
    url: '/staff',
    data: member,
    schema: createStaff201Response,
  });
}

export function updateStaff(staffId, patch) {
  const url = `/staff/${staffId}`;
  return sendRequest({ method: 'PATCH', url, data: patch, schema: updateStaff200Response });
}
