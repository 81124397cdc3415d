export const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Tokyo',
  'America/New_York',
];

/** New York's two changes of the clocks, and both sides of New Year, at each end of the day. */
export const AWKWARD_MOMENTS = ['2026-03-08', '2026-11-01', '2026-12-31', '2027-01-01'].flatMap(
  (day) => ['00:05', '23:55'].map((time) => ({ day, time })),
);
