import { BRAND_ACCENT_ID } from '@/constants/colors';
import {
  TRACK_TEMPLATES,
  type GoalDirection,
  type TemplateId,
  type TrackTemplate,
} from '@/constants/track-templates';
import type { MeasurementSystem } from '@/lib/calculators/inputs/input';
import type { CalendarDate } from '@/lib/dates/calendar-date';

/** The system is fixed at creation, so that a change in Settings never relabels stored values. */
export type TemplateReference = { id: TemplateId; measurementSystem: MeasurementSystem };

export type TrackSettings = {
  /** undefined stands for the template's name in the current language. */
  name?: string;
  /** undefined stands for the template's unit in the current language, and '' for no unit. */
  unit?: string;
  goal: number;
  direction: GoalDirection;
  template?: TemplateReference;
  calculatorId?: string;
};

export type Track = TrackSettings & { id: string; isArchived: boolean };

export type TrackEntry = { date: CalendarDate; value: number };

/** `value` is undefined on a day without an entry. */
export type TrackDay = { date: CalendarDate; value?: number };

export type TrackSummary = {
  track: Track;
  /** The last 7 days, oldest first. */
  recentDays: TrackDay[];
  today: TrackDay;
  /** The value of the newest entry, however old. */
  latestValue?: number;
  currentStreak: number;
};

type TrackStyle = Pick<TrackTemplate, 'accentId' | 'icon' | 'isMeasurement'>;

const BLANK_TRACK_STYLE: TrackStyle = { accentId: BRAND_ACCENT_ID, icon: 'flag-outline' };

export function getTrackStyle({ template }: Pick<TrackSettings, 'template'>): TrackStyle {
  return template ? TRACK_TEMPLATES[template.id] : BLANK_TRACK_STYLE;
}

export function getTemplateDefaults({ id, measurementSystem }: TemplateReference): TrackTemplate['metric'] {
  return TRACK_TEMPLATES[id][measurementSystem] ?? TRACK_TEMPLATES[id].metric;
}

/** A money template stores `currencyCode` as its unit, so that it keeps its currency. */
export function createTemplateSettings(template: TemplateReference, currencyCode: string): TrackSettings {
  const { unit, goal } = getTemplateDefaults(template);
  const { direction } = TRACK_TEMPLATES[template.id];
  return { template, goal, direction, unit: unit === 'currency' ? currencyCode : undefined };
}
