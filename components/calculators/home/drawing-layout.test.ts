import { calculateMargins, createProjection, getBounds } from './drawing-layout';

const NO_MARGINS = { top: 0, bottom: 0, left: 0, right: 0 };

describe('drawing layout', () => {
  it('centers a square on a wide canvas without distorting it', () => {
    const corners = [
      { x: 0, y: 0 },
      { x: 2, y: 2 },
    ];
    const projectPoint = createProjection(getBounds(corners), { width: 300, height: 100 }, NO_MARGINS);
    expect(corners.map(projectPoint)).toEqual([
      { x: 100, y: 100 },
      { x: 200, y: 0 },
    ]);
  });

  it('reserves the width of a label beside the shape', () => {
    expect(calculateMargins([{ side: 'left', width: 40 }])).toMatchObject({ left: 60, right: 14 });
  });
});
