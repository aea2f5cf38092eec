/** Returns an empty array for a missing or corrupt value, which cannot be recovered and must not block the launch. */
export function parseStoredArray<T>(json: string | null): T[] {
  try {
    const value: unknown = JSON.parse(json ?? '[]');
    return Array.isArray(value) ? value : [];
  } catch {
    return [];
  }
}
