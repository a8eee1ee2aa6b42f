export type Position = readonly [east: number, north: number, time: number];

/** Points in three dimensions. It stays quick when thousands of them coincide. */
export interface KdTree {
  /** The points' indices, arranged so that the middle of each run splits it along `axes[middle]`. */
  order: Uint32Array;
  axes: Uint8Array;
  /** Three numbers for each entry of `order`. */
  coordinates: Float32Array;
}

const LEAF_SIZE = 12;

function swap({ order, coordinates }: KdTree, a: number, b: number): void {
  const index = order[a]!;
  order[a] = order[b]!;
  order[b] = index;
  for (let axis = 0; axis < 3; axis += 1) {
    const value = coordinates[3 * a + axis]!;
    coordinates[3 * a + axis] = coordinates[3 * b + axis]!;
    coordinates[3 * b + axis] = value;
  }
}

/** Along each axis; of a long run, judged from a sample. */
function widths(coordinates: Float32Array, first: number, last: number): number[] {
  const step = 1 + ((last - first) >> 6);
  return [0, 1, 2].map((axis) => {
    let [least, most] = [Infinity, -Infinity];
    for (let i = first; i <= last; i += step) {
      least = Math.min(least, coordinates[3 * i + axis]!);
      most = Math.max(most, coordinates[3 * i + axis]!);
    }
    return most - least;
  });
}

/** Hoare's selection: leaves smaller values before `middle` and larger ones after it. */
function partition(tree: KdTree, first: number, last: number, middle: number, axis: number): void {
  const { coordinates } = tree;
  while (first < last) {
    const pivot = coordinates[3 * middle + axis]!;
    let [left, right] = [first, last];
    while (left <= right) {
      while (coordinates[3 * left + axis]! < pivot) left += 1;
      while (coordinates[3 * right + axis]! > pivot) right -= 1;
      if (left <= right) swap(tree, left++, right--);
    }
    if (right < middle) first = left;
    if (middle < left) last = right;
  }
}

export function buildKdTree<T>(items: readonly T[], positionOf: (item: T) => Position): KdTree {
  const tree = {
    order: new Uint32Array(items.length).map((_, i) => i),
    axes: new Uint8Array(items.length),
    coordinates: new Float32Array(3 * items.length),
  };
  items.forEach((item, i) => tree.coordinates.set(positionOf(item), 3 * i));
  const split = (first: number, last: number): void => {
    if (last - first < LEAF_SIZE) return;
    const middle = (first + last) >> 1;
    const spans = widths(tree.coordinates, first, last);
    tree.axes[middle] = spans.indexOf(Math.max(...spans));
    partition(tree, first, last, middle, tree.axes[middle]);
    split(first, middle - 1);
    split(middle + 1, last);
  };
  split(0, items.length - 1);
  return tree;
}

/** Offers `visit` each point nearer than the squared reach, which each visit returns anew. */
function search(
  { order, axes, coordinates }: KdTree,
  position: Position,
  squaredReach: number,
  visit: (index: number, squaredDistance: number) => number,
): void {
  const from = position.map(Math.fround);
  const [east, north, time] = [from[0]!, from[1]!, from[2]!];
  const offer = (i: number): void => {
    const squared =
      (coordinates[3 * i]! - east) ** 2 +
      (coordinates[3 * i + 1]! - north) ** 2 +
      (coordinates[3 * i + 2]! - time) ** 2;
    if (squared < squaredReach) squaredReach = visit(order[i]!, squared);
  };
  const descend = (first: number, last: number): void => {
    if (last - first < LEAF_SIZE) {
      for (let i = first; i <= last; i += 1) offer(i);
      return;
    }
    const middle = (first + last) >> 1;
    const gap = from[axes[middle]!]! - coordinates[3 * middle + axes[middle]!]!;
    if (gap < 0) descend(first, middle - 1);
    else descend(middle + 1, last);
    if (gap * gap >= squaredReach) return;
    offer(middle);
    if (gap < 0) descend(middle + 1, last);
    else descend(first, middle - 1);
  };
  descend(0, order.length - 1);
}

export function within(
  tree: KdTree,
  position: Position,
  reach: number,
  accepts: (index: number, distance: number) => boolean,
): number[] {
  const found: number[] = [];
  search(tree, position, reach ** 2, (index, squared) => {
    if (accepts(index, Math.sqrt(squared))) found.push(index);
    return reach ** 2;
  });
  return found;
}

/** The diagonal of the box around a run of `order`. */
export function extentOf({ coordinates }: KdTree, first: number, last: number): number {
  return Math.hypot(...widths(coordinates, first, last));
}

/** Up to `count` accepted points within reach, nearest first. */
export function nearest(
  tree: KdTree,
  position: Position,
  count: number,
  accepts: (index: number) => boolean,
  reach = Infinity,
): number[] {
  const found: number[] = [];
  const distances: number[] = [];
  search(tree, position, reach ** 2, (index, distance) => {
    if (accepts(index)) {
      let at = Math.min(found.length, count - 1);
      for (; at > 0 && distances[at - 1]! > distance; at -= 1) {
        found[at] = found[at - 1]!;
        distances[at] = distances[at - 1]!;
      }
      found[at] = index;
      distances[at] = distance;
    }
    return found.length < count ? reach ** 2 : distances[count - 1]!;
  });
  return found;
}
