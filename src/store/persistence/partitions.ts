import {
  MONTHLY_SLICE_NAMES,
  SINGLE_PARTITION_SLICE_NAMES,
  type PersistedState,
} from '../persistedState';

// A partition is the unit of writing: a whole slice ("settings") or one month of a monthly slice
// ("doseLogs/2027-01").

type MonthlySliceName = (typeof MONTHLY_SLICE_NAMES)[number];
type PartitionPath =
  [sliceName: MonthlySliceName, monthKey: string] | [sliceName: keyof PersistedState];

function parsePartitionName(partitionName: string): PartitionPath {
  return partitionName.split('/') as PartitionPath;
}

/** Returns the value of a partition, or undefined when `state` has no such month. */
export function getPartitionValue(state: PersistedState, partitionName: string): unknown {
  const path = parsePartitionName(partitionName);
  return path.length === 2 ? state[path[0]].byMonth[path[1]] : state[path[0]];
}

/** Lists the partitions that were added, changed or removed, comparing by reference. */
export function listChangedPartitions(
  previousState: PersistedState,
  state: PersistedState
): string[] {
  const partitionNames: string[] = SINGLE_PARTITION_SLICE_NAMES.filter(
    name => previousState[name] !== state[name]
  );
  for (const sliceName of MONTHLY_SLICE_NAMES) {
    const previousMonths = previousState[sliceName].byMonth;
    const months = state[sliceName].byMonth;
    if (previousMonths === months) continue;
    for (const monthKey in months) {
      if (months[monthKey] !== previousMonths[monthKey])
        partitionNames.push(`${sliceName}/${monthKey}`);
    }
    for (const monthKey in previousMonths) {
      if (!(monthKey in months)) partitionNames.push(`${sliceName}/${monthKey}`);
    }
  }
  return partitionNames;
}

/** Builds the state from parsed partitions. A slice that was never written keeps its initial value. */
export function assembleState(
  initialState: PersistedState,
  valuesByPartition: ReadonlyMap<string, unknown>
): PersistedState {
  const monthsBySlice: Record<MonthlySliceName, Record<string, unknown>> = {
    checkIns: {},
    doseLogs: {},
    events: {},
    samples: {},
  };
  valuesByPartition.forEach((value, partitionName) => {
    const path = parsePartitionName(partitionName);
    if (path.length === 2) monthsBySlice[path[0]][path[1]] = value;
  });
  return Object.fromEntries([
    ...SINGLE_PARTITION_SLICE_NAMES.map(name => [
      name,
      valuesByPartition.get(name) ?? initialState[name],
    ]),
    ...MONTHLY_SLICE_NAMES.map(name => [name, { byMonth: monthsBySlice[name] }]),
  ]) as PersistedState;
}
