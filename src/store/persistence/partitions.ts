import { isJsonObject } from '@/utils/json';

import {
  LIST_SLICE_NAMES,
  MONTHLY_SLICE_NAMES,
  OBJECT_SLICE_NAMES,
  pickSlices,
  SINGLE_PARTITION_SLICE_NAMES,
  type PersistedState,
} from '../persistedState';

import { StorageError } from './StorageError';

// A partition is the unit of writing: a whole slice ("settings") or one month of a monthly slice
// ("doseLogs/2027-01").

type MonthlySliceName = (typeof MONTHLY_SLICE_NAMES)[number];
type PartitionPath =
  [sliceName: MonthlySliceName, monthKey: string] | [sliceName: keyof PersistedState];

export function parsePartitionName(partitionName: string): PartitionPath {
  return partitionName.split('/') as PartitionPath;
}

/** Returns the value of a partition, or undefined when `state` has no such month. */
export function getPartitionValue(state: PersistedState, partitionName: string): unknown {
  const path = parsePartitionName(partitionName);
  return path.length === 2 ? state[path[0]].byMonth[path[1]] : state[path[0]];
}

export function listPartitions(state: PersistedState): string[] {
  return [
    ...SINGLE_PARTITION_SLICE_NAMES,
    ...MONTHLY_SLICE_NAMES.flatMap(sliceName =>
      Object.keys(state[sliceName].byMonth).map(monthKey => `${sliceName}/${monthKey}`)
    ),
  ];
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

function isOneOf<Name extends string>(names: readonly Name[], name: string): name is Name {
  return names.some(other => other === name);
}

/**
 * Builds the state from parsed partitions. A slice or field that was never written keeps its
 * initial value. Throws when a partition has an unknown name or a value of the wrong type.
 */
export function assembleState(
  initialState: PersistedState,
  valuesByPartition: ReadonlyMap<string, unknown>
): PersistedState {
  const slices: Record<string, unknown> = pickSlices(initialState, SINGLE_PARTITION_SLICE_NAMES);
  const monthlySlices: Record<MonthlySliceName, { byMonth: Record<string, unknown> }> = {
    checkIns: { byMonth: {} },
    doseLogs: { byMonth: {} },
    events: { byMonth: {} },
    samples: { byMonth: {} },
  };
  valuesByPartition.forEach((value, name) => {
    const [sliceName, monthKey] = parsePartitionName(name);
    if (isOneOf(MONTHLY_SLICE_NAMES, sliceName) && monthKey && Array.isArray(value)) {
      monthlySlices[sliceName].byMonth[monthKey] = value;
    } else if (isOneOf(LIST_SLICE_NAMES, name) && Array.isArray(value)) {
      slices[name] = value;
    } else if (isOneOf(OBJECT_SLICE_NAMES, name) && isJsonObject(value)) {
      slices[name] = { ...initialState[name], ...value };
    } else {
      throw new StorageError('damaged', `partition ${name} has an unknown name or an invalid type`);
    }
  });
  return { ...slices, ...monthlySlices } as PersistedState;
}
