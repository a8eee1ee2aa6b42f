import type { Bounds, Point } from '@kvadrat/core/geo';
import { fold } from '@kvadrat/core/local';
import type { Place, PlaceLevel } from '@kvadrat/core/places';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { BBox, MultiPolygon, Polygon } from 'geojson';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { notFound, sharedCache } from '#platform';

import type { LocationRow } from './tables';

interface Node {
  row: LocationRow;
  /** Itself first, its city last. */
  lineage: Node[];
  children: Node[];
  /** Folded, each with a space in front so that words can be matched from their start. */
  names: string[];
}

const TREE_LEVELS: PlaceLevel[] = ['city', 'municipality', 'neighbourhood'];
const NEIGHBOURHOOD_REACH_KM = 1.2;

/** A city's only municipality shares its name, and nobody should be asked to choose between them. */
const repeatsItsCity = ({ row, lineage }: Node): boolean =>
  row.level === 'municipality' && lineage[1]?.row.name === row.name;

function boxAround(shape: Polygon | MultiPolygon): BBox {
  const corners = shape.type === 'Polygon' ? shape.coordinates.flat() : shape.coordinates.flat(2);
  return corners.reduce<BBox>(
    ([west, south, east, north], [lng = 0, lat = 0]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [180, 90, -180, -90],
  );
}

const encloses = ({ row }: Node, { lat, lng }: Point): boolean =>
  row.boundary !== null && booleanPointInPolygon([lng, lat], row.boundary);

function toPlace(node: Node): Place {
  const { id, level, name, parent_id, lat, lng } = node.row;
  const within = [...new Set(node.lineage.map(({ row }) => row.name))].slice(1);
  return {
    id,
    level,
    name,
    parent_id,
    lat,
    lng,
    within,
    has_children: node.children.some(
      (child) => !repeatsItsCity(child) || child.children.length > 0,
    ),
  };
}

function choicesUnder({ children }: Node): Node[] {
  return children.flatMap((child) => (repeatsItsCity(child) ? child.children : [child]));
}

/** All places, in memory. */
export class PlaceTree {
  private readonly byId = new Map<string, Node>();
  private readonly byName = new Map<string, Node[]>();
  /** By rank, then name. */
  private readonly nodes: Node[];
  private readonly bounded: Node[];
  private readonly positions: KDBush;

  constructor(rows: LocationRow[]) {
    const { compare } = new Intl.Collator('bs');
    this.nodes = rows
      .sort((a, b) => a.rank - b.rank || compare(a.name, b.name))
      .map((row) => ({
        row,
        lineage: [],
        children: [],
        names: [row.name, ...row.aliases].map((name) => ` ${fold(name)}`),
      }));
    this.positions = new KDBush(rows.length);
    for (const node of this.nodes) {
      // Ranks put every parent before its children.
      const parent = this.byId.get(node.row.parent_id ?? '');
      node.lineage = [node, ...(parent?.lineage ?? [])];
      if (TREE_LEVELS.includes(node.row.level)) parent?.children.push(node);
      this.byId.set(node.row.id, node);
      for (const name of new Set(node.names))
        this.byName.set(name, [...(this.byName.get(name) ?? []), node]);
      this.positions.add(node.row.lng, node.row.lat);
    }
    this.positions.finish();
    this.bounded = this.nodes.filter(({ row }) => row.boundary).reverse();
    // With a box around it, a boundary rejects most pins at once.
    for (const { row } of this.bounded)
      if (row.boundary) row.boundary.bbox = boxAround(row.boundary);
  }

  has(id: string): boolean {
    return this.byId.has(id);
  }

  get(id: string): Place {
    return toPlace(this.node(id));
  }

  /** The place itself first, its city last. */
  lineageOf(id: string): Place[] {
    return this.node(id).lineage.map(toPlace);
  }

  /** The place and everything under it. */
  idsWithin(id: string): string[] {
    return [id, ...this.node(id).children.flatMap(({ row }) => this.idsWithin(row.id))];
  }

  /** What a picker offers under a place, or the cities. */
  choices(parentId?: string): Place[] {
    const nodes = parentId
      ? choicesUnder(this.node(parentId))
      : this.nodes.filter(({ row }) => row.level === 'city');
    return nodes.map(toPlace);
  }

  /** Every place of exactly this name or alias. */
  named(name: string): Place[] {
    return this.byName.get(` ${fold(name)}`)?.map(toPlace) ?? [];
  }

  /** Each word must begin a word of the place's name, or of a place above it: "centar banja luka". */
  search(query: string, limit: number): Place[] {
    const phrase = ` ${fold(query)}`;
    const words = phrase.match(/ \S+/g) ?? [];
    const mentions = ({ names }: Node, word: string): boolean =>
      names.some((name) => name.includes(word));
    const closeness = ({ names }: Node): number =>
      names.includes(phrase) ? 2 : Number(names.some((name) => name.startsWith(phrase)));
    return this.nodes
      .filter(
        (node) =>
          words.some((word) => mentions(node, word)) &&
          words.every((word) => node.lineage.some((each) => mentions(each, word))) &&
          !repeatsItsCity(node),
      )
      .sort((a, b) => closeness(b) - closeness(a))
      .slice(0, limit)
      .map(toPlace);
  }

  inView({ west, south, east, north }: Bounds, limit: number): Place[] {
    return this.positions
      .range(west, south, east, north)
      .sort((a, b) => a - b)
      .flatMap((index) => this.nodes[index] ?? [])
      .filter((node) => node.row.level !== 'cadastral' && !repeatsItsCity(node))
      .slice(0, limit)
      .map(toPlace);
  }

  /** The neighbourhood or municipality of a pin: by boundary where one is loaded, else by nearest point. */
  at(spot: Point): Place {
    const enclosing = this.bounded.find((node) => encloses(node, spot));
    if (enclosing?.row.level === 'neighbourhood') return toPlace(enclosing);

    const closest = this.nearest(
      spot,
      Infinity,
      ({ row }) => row.level === 'municipality' || row.level === 'neighbourhood',
    )?.lineage.find(({ row }) => row.level === 'municipality');
    // A municipality newer than the boundaries lies inside the one that it left.
    const isCarvedOut =
      enclosing && closest && !closest.row.boundary && encloses(enclosing, closest.row);
    const municipality = isCarvedOut ? closest : (enclosing ?? closest);
    if (!municipality) throw notFound();
    const neighbourhood = this.nearest(
      spot,
      NEIGHBOURHOOD_REACH_KM,
      (node) => node.lineage[1] === municipality && node.row.level === 'neighbourhood',
    );
    return toPlace(neighbourhood ?? municipality);
  }

  private nearest(
    { lat, lng }: Point,
    withinKm: number,
    fits: (node: Node) => boolean,
  ): Node | undefined {
    const [index] = around(this.positions, lng, lat, 1, withinKm, (each) =>
      fits(this.nodes[each] as Node),
    );
    return this.nodes[index ?? -1];
  }

  private node(id: string): Node {
    const node = this.byId.get(id);
    if (!node) throw notFound({ bs: 'To mjesto ne postoji.', en: 'There is no such place.' });
    return node;
  }
}

export const placeTree = sharedCache(
  'places',
  async ({ db }) => new PlaceTree(await db.selectFrom('locations').selectAll().execute()),
);
