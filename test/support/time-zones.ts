/** UTC-11 to UTC+14, with DST changes at midnight (Santiago) and of 30 minutes (Lord Howe). */
export const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

export function setTimeZoneForSuite(timeZone) {
  beforeAll(() => globalThis.setTimeZone(timeZone));
  afterAll(() => globalThis.setTimeZone('UTC'));
}
