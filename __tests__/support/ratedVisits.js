import { addVisit, succeeded } from './visits.js';

/** A completed visit with these stars, made through the API. */
export async function addRatedVisit(client, collegeId, ratings, fields) {
  const visit = await addVisit(client, {
    collegeId,
    state: 'completed',
    ...fields,
  });
  await succeeded(client.put(`/visits/${visit.id}/ratings`, { ratings }));
  return visit;
}

export const putWeights = (client, weights) =>
  succeeded(client.put('/weights', { weights }));
