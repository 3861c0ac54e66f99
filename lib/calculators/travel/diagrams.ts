import type { DisplayText } from '@/lib/text/display-text';

export type DayPeriod = 'night' | 'day' | 'working';

/** One hour of a zone's clock. `start` and `end` are shares of the strip, from 0 to 1. */
export type HourCell = { start: number; end: number; period: DayPeriod; label?: DisplayText };

export type DayStrip = {
  city: DisplayText;
  offsetText: DisplayText;
  timeText: DisplayText;
  cells: HourCell[];
};

export type DayStrips = {
  type: 'dayStrips';
  /** The chosen moment, as a share of each strip. */
  position: number;
  strips: DayStrip[];
  legend: { period: DayPeriod; label: DisplayText }[];
};

export type RouteEnd = {
  city: DisplayText;
  timeText: DisplayText;
  dateText: DisplayText;
  /** The same moment at the other end. */
  otherTimeText: DisplayText;
};

export type FlightRoute = {
  type: 'flightRoute';
  departure: RouteEnd;
  arrival: RouteEnd;
  durationText: DisplayText;
};

export type TravelDiagram = DayStrips | FlightRoute;
