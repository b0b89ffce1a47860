import { sendRequest } from './client';
import {
  createArea201Response,
  getAreaByToken200Response,
  listAreas200Response,
  updateArea200Response,
} from './generated/schemas';

export async function listAreas(hospitalId) {
  const params = { hospitalId };
  const { items } = await sendRequest({ url: '/areas', params, schema: listAreas200Response });
  return items;
}

export function getAreaByToken(qrToken) {
  const url = `/areas/by-token/${encodeURIComponent(qrToken)}`;
  return sendRequest({ url, schema: getAreaByToken200Response });
}

export function createArea(area) {
  return sendRequest({ method: 'POST', url: '/areas', data: area, schema: createArea201Response });
}

export function updateArea(areaId, patch) {
  const url = `/areas/${areaId}`;
  return sendRequest({ method: 'PATCH', url, data: patch, schema: updateArea200Response });
}
