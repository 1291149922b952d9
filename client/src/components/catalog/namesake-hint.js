import { useMemo } from 'react';
import { nameWithBrand } from '../../../../core/own-foods/own-items.js';
import { useRecords } from '../../hooks/account';

const labelOf = (record) => nameWithBrand(record).trim().toLowerCase();

/** A word of warning when another of the user's `kind` of record has this name. */
export function useNamesakeHint(kind, record) {
  const records = useRecords((state) => state[kind]);
  const { id } = record;
  const taken = useMemo(
    () => new Set([...records.values()].filter((other) => other.id !== id).map(labelOf)),
    [records, id],
  );
  return taken.has(labelOf(record)) ? 'You already use this name. Logging it will offer both.' : undefined;
}
