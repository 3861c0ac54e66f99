import type { DurationOutput } from '@/lib/text/display-text';
import { createDurationOutput } from '@/lib/text/outputs';
import { SECONDS_PER_MINUTE } from './time-units';

export function createMinutesOutput(minutes: number, { isSigned = false } = {}): DurationOutput {
  return createDurationOutput(minutes * SECONDS_PER_MINUTE, { format: 'hoursMinutes', isSigned });
}
