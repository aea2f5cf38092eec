import { isValidDate } from '../fieldSchemas';

/** Parses a route's `year` parameter. Returns null for anything but a year that records can have. */
export function parseYear(text: string | undefined): number | null {
  return isValidDate(`${text}-01-01`) ? Number(text) : null;
}
