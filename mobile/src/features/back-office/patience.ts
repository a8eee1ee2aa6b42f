/** For calls that answer only after a large file is read, or the valuation is refitted. */
export const SLOW_CALL = { patienceMs: 300_000 };
