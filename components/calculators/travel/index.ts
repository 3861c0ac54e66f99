import type { CategoryComponents } from '@/components/calculator/category-components';
import type { TravelDiagram } from '@/lib/calculators/travel/diagrams';
import { DayStripsView } from './DayStripsView';
import { FlightRouteView } from './FlightRouteView';
import { TimeZoneScreen } from './TimeZoneScreen';

export const TRAVEL_COMPONENTS: CategoryComponents<TravelDiagram> = {
  screens: { 'time-zone': () => TimeZoneScreen },
  diagrams: { dayStrips: () => DayStripsView, flightRoute: () => FlightRouteView },
};
