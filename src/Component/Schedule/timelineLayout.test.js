import { getBlockFrame, getPointsPerMinute } from './timelineLayout';

const SCALE = { pointsPerMinute: 1, visibleWidth: 300, textScale: 1 };
const buildBlock = fields => ({ startMinute: 0, endMinute: 60, ...fields });

test.each([
  [60, 64],
  [30, 96],
])(
  'a shortest job of %i minutes makes an hour %i points',
  (endMinute, expectedHeight) => {
    expect(60 * getPointsPerMinute([buildBlock({ endMinute })], 1)).toBeCloseTo(
      expectedHeight,
    );
  },
);

test('columns share the visible width', () => {
  const block = buildBlock({ columnIndex: 1, columnCount: 2 });

  expect(getBlockFrame(block, SCALE)).toMatchObject({ left: 150, width: 150 });
});

test('columns keep a readable width past the visible one', () => {
  const block = buildBlock({ columnIndex: 5, columnCount: 6 });

  expect(getBlockFrame(block, SCALE)).toMatchObject({ left: 480, width: 96 });
});
