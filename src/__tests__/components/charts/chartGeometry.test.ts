import {
  buildBarsPath,
  getLinePoints,
  MIN_BAR_LENGTH,
} from '../../../components/charts/chartPaths';
import { computeHeatLevels } from '../../../components/charts/heatLevels';
import { findCellIndex } from '../../../components/charts/heatmapLayout';
import { getBandIndex, PLOT_HEIGHT } from '../../../components/charts/plot';
import {
  computeLineScale,
  computeValueScale,
} from '../../../components/charts/valueScale';

function buildPlot(values) {
  return {
    width: 300,
    bandCount: values.length,
    scale: computeValueScale(values.concat(0)),
  };
}

describe('computeValueScale', () => {
  it.each([
    [
      [0, 90],
      [0, 50, 100],
    ],
    [
      [0, 30_000_000],
      [0, 10_000_000, 20_000_000, 30_000_000],
    ],
    [
      [-12, 7],
      [-20, -10, 0, 10],
    ],
    [
      [-3, 0],
      [-3, -2, -1, 0],
    ],
    [
      [0, 0.3],
      [0, 0.1, 0.2, 0.3],
    ],
  ])('covers %j with the round ticks %j', (values, expectedTicks) => {
    expect(computeValueScale(values).ticks).toEqual(expectedTicks);
  });

  it('gives whole values whole ticks', () => {
    expect(computeValueScale([0, 1]).ticks).toEqual([0, 1]);
  });

  it('centres zero when every value is 0', () => {
    expect(computeValueScale([0, 0]).ticks).toEqual([-1, 0, 1]);
  });

  it('accepts more values than a call can take as arguments', () => {
    expect(computeValueScale(Array(500_000).fill(4).concat(0)).max).toBe(4);
  });
});

describe('computeLineScale', () => {
  it('includes zero when the change stays visible', () => {
    expect(computeLineScale([40, 90]).min).toBe(0);
  });

  it('leaves zero out when it would flatten the line', () => {
    expect(computeLineScale([70, 72]).ticks).toEqual([70, 71, 72]);
  });
});

describe('buildBarsPath', () => {
  it('draws a negative bar down from the zero line', () => {
    const { y, height } = buildBarsPath(buildPlot([2, -2]), [
      [1, -2],
    ]).getBounds();

    expect([y, height]).toEqual([PLOT_HEIGHT / 2, PLOT_HEIGHT / 2]);
  });

  it('keeps 1 visible beside 30,000,000', () => {
    const path = buildBarsPath(buildPlot([30_000_000, 1]), [[1, 1]]);

    expect(path.getBounds().height).toBe(MIN_BAR_LENGTH);
  });

  it('marks 0 on both sides of the zero line', () => {
    const { y, height } = buildBarsPath(buildPlot([0]), [[0, 0]]).getBounds();

    expect(y + height / 2).toBe(PLOT_HEIGHT / 2);
  });

  it('draws nothing for null', () => {
    expect(buildBarsPath(buildPlot([0]), [[0, null]]).isEmpty()).toBe(true);
  });
});

describe('getLinePoints', () => {
  it('keeps only the ends of a run of equal values', () => {
    const values = [1, 1, 1, 1, 2];

    const points = getLinePoints(buildPlot(values), 0, values);

    expect(points.map(point => point.x)).toEqual([0, 30, 210, 270]);
  });
});

describe('getBandIndex', () => {
  it.each([
    [-20, 0],
    [150, 1],
    [320, 2],
  ])('maps x %i to the nearest band, %i', (x, expectedIndex) => {
    expect(getBandIndex(buildPlot([1, 2, 3]), x)).toBe(expectedIndex);
  });
});

describe('computeHeatLevels', () => {
  it('spreads levels by rank despite an outlier', () => {
    expect(computeHeatLevels([2, 1, 30_000_000, 3])).toEqual([2, 1, 4, 3]);
  });

  it('gives the highest level when all positive values are equal', () => {
    expect(computeHeatLevels([1, 1])).toEqual([4, 4]);
  });

  it('gives level 0 to missing, zero and negative values', () => {
    expect(computeHeatLevels([null, 0, -5])).toEqual([0, 0, 0]);
  });
});

describe('findCellIndex', () => {
  const layout = { columnWidth: 10, rowHeight: 20 };
  const cells = [
    { rowIndex: 0, columnIndex: 3 },
    { rowIndex: 1, columnIndex: 0 },
  ];

  it('finds the cell that contains the point', () => {
    expect(findCellIndex(layout, cells, { x: 9, y: 21 })).toBe(1);
  });

  it('returns null where the grid has no cell', () => {
    expect(findCellIndex(layout, cells, { x: 9, y: 19 })).toBeNull();
  });
});
