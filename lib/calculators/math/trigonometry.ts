import { Decimal } from '@/lib/numbers/decimal';
import { convertQuantity } from '@/lib/units/convert';

/** Drops the last, inexact digits of a double, so that sin 30° is 0.5. */
const RELIABLE_DIGIT_COUNT = 15;
/** Below this, sin x equals x in double precision, and x itself may underflow a double. */
const SMALL_ANGLE_RADIANS = 1e-9;

/** `degrees` must be from 0 to 180. */
export function calculateSine(degrees: Decimal): Decimal {
  const acuteDegrees = Decimal.min(degrees, Decimal.sub(180, degrees));
  const radians = convertQuantity(acuteDegrees, 'degree', 'radian');
  if (radians.lessThan(SMALL_ANGLE_RADIANS)) return radians;
  return new Decimal(Math.sin(radians.toNumber())).toSignificantDigits(RELIABLE_DIGIT_COUNT);
}

/** Returns the angle in degrees that faces `opposite` in a right triangle. */
export function calculateAngle(opposite: Decimal, adjacent: Decimal): Decimal {
  const radians = Math.atan2(opposite.toNumber(), adjacent.toNumber());
  return convertQuantity(radians, 'radian', 'degree').toSignificantDigits(RELIABLE_DIGIT_COUNT);
}
