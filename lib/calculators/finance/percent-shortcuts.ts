import { createPercentOutput } from '@/lib/text/outputs';
import type { Shortcut } from '../inputs/input';

export function createPercentShortcuts(percents: number[]): Shortcut[] {
  return percents.map((percent) => ({ value: String(percent), label: createPercentOutput(percent) }));
}
