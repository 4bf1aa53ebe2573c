import { intersectRanges, type IndexRange } from '../../sequence/indexRange';

/** Assigns each item to the first lane in which its intervals are free. */
export function createLaneAllocator(maximumLaneCount: number) {
  const lanes: IndexRange[][] = [];
  return {
    /** Returns the lane's index, or null when no lane has room. */
    allocateLane(intervals: readonly IndexRange[]): number | null {
      const freeIndex = lanes.findIndex(lane => intersectRanges(lane, intervals).length === 0);
      if (freeIndex < 0 && lanes.length === maximumLaneCount) return null;
      const laneIndex = freeIndex < 0 ? lanes.push([]) - 1 : freeIndex;
      lanes[laneIndex].push(...intervals);
      return laneIndex;
    },
    getLaneCount: () => lanes.length,
  };
}
