import { isJsonObject, type JsonObject } from '@/utils/json';

/** Lists the objects in `value`; empty when it is not an array. */
export function listObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter(isJsonObject) : [];
}

/** Returns `value` trimmed; empty when it is not a string. */
export function toText(value: unknown): string {
  return typeof value === 'string' ? value.trim() : '';
}
