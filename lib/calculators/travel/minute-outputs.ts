import type { DurationOutput } from '@/lib/text/display-text';
import { createDurationOutput } from '@/lib/text/outputs';

export function createMinutesOutput(minutes: number, { isSigned = false } = {}): DurationOutput {
  return createDurationOutput(minutes * 60, { format: 'hoursMinutes', isSigned });
}
