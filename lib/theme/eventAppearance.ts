import type { EventType } from '@/lib/domain/agenda/events';

import type { Tone } from './palette';

/** Material Community icon names. */
export const EVENT_ICONS = {
  visit: 'map-marker-outline',
  visitWindowEnd: 'calendar-clock-outline',
  deadline: 'pencil-outline',
  publication: 'newspaper-variant-outline',
  payment: 'cash',
  weddingTask: 'ring',
} as const satisfies Record<EventType, string>;

export const EVENT_TONES = {
  visit: 'visit',
  visitWindowEnd: 'visit',
  deadline: 'deadline',
  publication: 'publication',
  payment: 'payment',
  weddingTask: 'wedding',
} as const satisfies Record<EventType, Tone>;

export function getEventTone(type: EventType, isOverdue: boolean): Tone {
  return isOverdue ? 'danger' : EVENT_TONES[type];
}
