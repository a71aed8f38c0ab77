export function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const copy = { ...record };
  delete copy[key];
  return copy;
}
