import type { CalculatorEntry } from '../define-calculator';
import { airConditionerSize } from './air-conditioner-size';
import { concreteVolume } from './concrete-volume';
import { electricityCost } from './electricity-cost';
import { homeAffordability } from './home-affordability';
import { mortgage } from './mortgage';
import { paintCoverage } from './paint-coverage';
import { recipeScaler } from './recipe-scaler';
import { roomArea } from './room-area';
import { tileCount } from './tile-count';
import { wallpaperRolls } from './wallpaper-rolls';

export const HOME_CALCULATORS: Record<string, CalculatorEntry> = {
  mortgage: { icon: 'home-outline', getCalculator: () => mortgage },
  'room-area': { icon: 'resize-outline', getCalculator: () => roomArea },
  'paint-coverage': { icon: 'color-fill-outline', getCalculator: () => paintCoverage },
  'electricity-cost': { icon: 'flash-outline', getCalculator: () => electricityCost },
  'tile-count': { icon: 'grid-outline', getCalculator: () => tileCount },
  'wallpaper-rolls': { icon: 'albums-outline', getCalculator: () => wallpaperRolls },
  'concrete-volume': { icon: 'cube-outline', getCalculator: () => concreteVolume },
  'home-affordability': { icon: 'key-outline', getCalculator: () => homeAffordability },
  'air-conditioner-size': { icon: 'snow-outline', getCalculator: () => airConditionerSize },
  'recipe-scaler': { icon: 'restaurant-outline', getCalculator: () => recipeScaler },
};
