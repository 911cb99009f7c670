import { splitIdentifier } from '@/utils/identifiers';

import { createDailyAggregator } from '../../samples/dailyAggregator';
import type { SignalReading } from '../../samples/dailySample';
import { getDatingBound, SAMPLE_FLOWS, type SignalType } from '../../samples/healthSample';
import { parseIsoDatePrefix } from '../isoDate';
import { memoizeByText } from '../memoizeByText';
import { createOmissionLog } from '../omissions';
import type { ParsedImport } from '../parsedImport';

type RecordAttributes = Partial<Record<string, string>>;
type Quantity = Pick<SignalReading, 'value' | 'unit'>;

const SIGNAL_TYPES_BY_IDENTIFIER: ReadonlyMap<string, SignalType> = new Map([
  ['HKQuantityTypeIdentifierStepCount', 'steps'],
  ['HKQuantityTypeIdentifierRestingHeartRate', 'resting_heart_rate'],
  ['HKCategoryTypeIdentifierSleepAnalysis', 'sleep_duration'],
  ['HKQuantityTypeIdentifierBodyMass', 'body_mass'],
  ['HKCategoryTypeIdentifierMenstrualFlow', 'menstrual_flow'],
]);
/** Maps `<signal>:<unit in the file>` to one such unit expressed in a stored unit. */
const UNIT_CONVERSIONS: ReadonlyMap<string, Quantity> = new Map([
  ['steps:count', { value: 1, unit: 'count' }],
  ['resting_heart_rate:count/min', { value: 1, unit: 'bpm' }],
  ['body_mass:kg', { value: 1, unit: 'kg' }],
  ['body_mass:g', { value: 0.001, unit: 'kg' }],
  ['body_mass:lb', { value: 1, unit: 'lb' }],
  ['body_mass:st', { value: 14, unit: 'lb' }],
]);
const FLOW_VALUE = /^HKCategoryValue(?:MenstrualFlow|VaginalBleeding)(\w+)$/;
const ASLEEP_VALUE = /^HKCategoryValueSleepAnalysisAsleep/;
const NOT_ASLEEP_VALUE = /^HKCategoryValueSleepAnalysis(InBed|Awake)$/;
const IDENTIFIER_PREFIX = /^HK(\w+TypeIdentifier|CategoryValue|DataType)/;

function parseQuantity(type: SignalType, valueText: string, unit: string): Quantity | null {
  if (type === 'sleep_duration') {
    return ASLEEP_VALUE.test(valueText) ? { value: 0, unit: 'min' } : null;
  }
  if (type === 'menstrual_flow') {
    const flowName = FLOW_VALUE.exec(valueText)?.[1]?.toLowerCase();
    const flowIndex = SAMPLE_FLOWS.findIndex(flow => flow === flowName);
    return flowIndex < 0 ? null : { value: flowIndex, unit: 'level' };
  }
  const conversion = UNIT_CONVERSIONS.get(`${type}:${unit}`);
  const value = valueText.trim() === '' ? NaN : Number(valueText);
  if (!conversion || !Number.isFinite(value) || value < 0) return null;
  return { value: value * conversion.value, unit: conversion.unit };
}

/** Parses `2019-09-30 12:00:00 +0200`; NaN when invalid. */
function parseTimestamp(text: string): number {
  const offset = `${text.slice(20, 23)}:${text.slice(23)}`;
  return Date.parse(`${text.slice(0, 10)}T${text.slice(11, 19)}${offset}`);
}

function describeIdentifier(identifier: string): string {
  return splitIdentifier(identifier.replace(IDENTIFIER_PREFIX, ''));
}

/** Reduces the attributes of `Record` elements to one value per signal and day. */
export function createAppleRecordCollector() {
  const { addReading, listDailySamples } = createDailyAggregator();
  const { addOmission, listOmissions } = createOmissionLog();
  const describeType = memoizeByText(describeIdentifier);
  const parseLocalDate = memoizeByText(parseIsoDatePrefix);
  // A substring can retain the whole chunk that it came from, so each name is kept only once.
  const internText = memoizeByText(text => text);

  function addSignal(type: SignalType, attributes: RecordAttributes): void {
    const { value = '', unit = '', sourceName = '', startDate = '', endDate = '' } = attributes;
    const quantity = parseQuantity(type, value, unit);
    const startMs = parseTimestamp(startDate);
    const endMs = parseTimestamp(endDate);
    const localDate = parseLocalDate(getDatingBound(type, startDate, endDate).slice(0, 10));

    if (NOT_ASLEEP_VALUE.test(value)) {
      addOmission('unsupported_type', 'time in bed or awake');
    } else if (!quantity) {
      addOmission('unrecognised_value', describeIdentifier(`${value} ${unit}`));
    } else if (localDate && startMs <= endMs) {
      addReading({ type, origin: internText(sourceName), startMs, endMs, localDate, ...quantity });
    } else {
      addOmission('invalid_date');
    }
  }

  return {
    addRecord(attributes: RecordAttributes): void {
      const { type: identifier = '' } = attributes;
      const type = SIGNAL_TYPES_BY_IDENTIFIER.get(identifier);
      if (type) addSignal(type, attributes);
      else addOmission('unsupported_type', describeType(identifier));
    },
    buildImport: (): ParsedImport => ({
      format: 'apple_health',
      days: [],
      samples: listDailySamples(),
      omissions: listOmissions(),
    }),
  };
}
