import { getGoalProgress } from './goal';

describe('getGoalProgress', () => {
  it.each([
    ['atLeast', 2, 0.5, { status: 'remaining', ratio: 0.25, difference: 1.5 }],
    ['atLeast', 2, 2.1, { status: 'met', ratio: 1, difference: 0.1 }],
    ['atMost', 2, 3, { status: 'exceeded', ratio: 1, difference: 1 }],
    ['atMost', 0, 0, { status: 'met', ratio: 1, difference: 0 }],
    ['atMost', 2, undefined, { status: 'notLogged', ratio: 0, difference: 2 }],
  ] as const)('rates the goal %s %d with the value %s', (direction, goal, value, expected) => {
    expect(getGoalProgress({ direction, goal }, value)).toEqual(expected);
  });
});
