import { sendRequest } from './client';
import { listHospitals200Response } from './generated/schemas';

export async function listHospitals() {
  const { items } = await sendRequest({ url: '/hospitals', schema: listHospitals200Response });
  return items;
}
