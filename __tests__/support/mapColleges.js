/** A college's summary with what the map reads of it. */
export const collegeAt = (id, lat, lon, more) => ({
  id,
  name: `College ${id}`,
  city: 'Testville',
  state: 'OH',

  acceptanceRate: null,
  closed: false,
  lat,
  lon,
  ...more,
});

export const FIVE_AT_ONE_SPOT = [...'abcde'].map((id) =>
  collegeAt(id, 40, -83)
);

export const byIdOf = (colleges) =>
  Object.fromEntries(colleges.map((college) => [college.id, college]));
