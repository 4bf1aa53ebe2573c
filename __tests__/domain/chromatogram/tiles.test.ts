import { getPxPerUnit } from '../../../src/domain/chromatogram/camera';
import {
  isTileNearViewport,
  listTileIndexes,
  TILE_WIDTH_PX,
} from '../../../src/domain/chromatogram/tiles';

const WIDTH_PX = 390;

function createCameraAtTile(tileIndex: number) {
  return { centerX: ((tileIndex + 0.5) * TILE_WIDTH_PX) / getPxPerUnit(1), zoom: 1 };
}

describe.each([-20, -1, 0, 20])('from the middle of tile %i', tileIndex => {
  const camera = createCameraAtTile(tileIndex);
  const tileIndexes = listTileIndexes(camera, WIDTH_PX);

  test('a pan of one tile changes one slot', () => {
    const nextIndexes = listTileIndexes(createCameraAtTile(tileIndex + 1), WIDTH_PX);

    expect(nextIndexes.filter((index, slot) => index !== tileIndexes[slot])).toEqual([
      tileIndex + 4,
    ]);
  });

  test('only that tile and its neighbours are near the viewport', () => {
    const nearIndexes = tileIndexes.filter(index => isTileNearViewport(index, camera, WIDTH_PX));

    expect(new Set(nearIndexes)).toEqual(new Set([tileIndex - 1, tileIndex, tileIndex + 1]));
  });
});
