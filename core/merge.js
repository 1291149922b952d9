const contentOf = (record) =>
  JSON.stringify(record, (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );

/** Latest wins. Equal stamps are settled by content, so every device and the server pick the same one. */
export function supersedes(candidate, current) {
  if (!current) return true;
  const lead = Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt);
  return lead === 0 ? contentOf(candidate) > contentOf(current) : lead > 0;
}

/** An edit always outranks the version it changed, even if the clock ran backwards. */
export const stampAfter = (previous, nowMs) =>
  new Date(Math.max(nowMs, previous ? Date.parse(previous.updatedAt) + 1 : 0)).toISOString();
