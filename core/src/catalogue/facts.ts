import { z } from 'zod';

import { day, saying } from '../api';
import { formatNumber } from '../local';
import type { Attribute, NumberAttribute } from './attribute';
import { ATTRIBUTES, ATTRIBUTES_BY_KEY, attributesFor } from './attributes';
import type { Deal, PropertyType } from './kinds';

export type FactValue = number | boolean | string;

/** What is known of a property, by attribute key. An absent fact is unknown, which is not "no". */
export type Facts = Record<string, FactValue>;

function numberSchema({ min, max, step }: NumberAttribute): z.ZodNumber {
  const inRange = z.number().min(min).max(max);
  if (step === undefined) return inRange;
  if (step === 1) return inRange.int();
  return inRange.refine(
    (value) => Number.isInteger(value / step),
    saying({
      bs: `Unesite broj u koracima od ${formatNumber(step, 'bs')}.`,
      en: `Enter a number in steps of ${formatNumber(step, 'en')}.`,
    }),
  );
}

export function factSchema(attribute: Attribute): z.ZodType<FactValue, FactValue> {
  switch (attribute.kind) {
    case 'number':
      return numberSchema(attribute);
    case 'choice':
      return z.enum([...attribute.options.keys()]);
    case 'boolean':
      return z.boolean();
    case 'date':
      return day;
  }
}

type FactShape = Record<
  string,
  z.ZodType<FactValue | null | undefined, FactValue | null | undefined>
>;

function shapeOf(attributes: readonly Attribute[]): FactShape {
  return Object.fromEntries(attributes.map((each) => [each.key, factSchema(each).nullish()]));
}

/** All facts in one flat object, as a form holds them. Null is unknown too. */
export const flatFacts = z.strictObject(shapeOf(ATTRIBUTES));

const TOP_LEVEL_KEYS = ['rooms', 'floor', 'heating', 'parking', 'balcony', 'lift'] as const;
const isTopLevel = (key: string): boolean => TOP_LEVEL_KEYS.some((each) => each === key);

/** Facts as the API and the listings table hold them: six fields of their own, the rest in `attrs`. */
export const splitFactsShape = {
  rooms: z.number().nullable(),
  floor: z.number().nullable(),
  heating: z.string().nullable(),
  parking: z.boolean().nullable(),
  balcony: z.boolean().nullable(),
  lift: z.boolean().nullable(),
  attrs: z.record(z.string(), z.union([z.number(), z.boolean(), z.string()])),
};
export type SplitFacts = z.infer<z.ZodObject<typeof splitFactsShape>>;

/** The same in a request, where each is optional and checked against the catalogue. */
export const factFields = {
  ...(shapeOf(ATTRIBUTES.filter(({ key }) => isTopLevel(key))) as Record<
    (typeof TOP_LEVEL_KEYS)[number],
    z.ZodOptional<z.ZodNullable<z.ZodType<FactValue, FactValue>>>
  >),
  attrs: z.strictObject(shapeOf(ATTRIBUTES.filter(({ key }) => !isTopLevel(key)))).optional(),
};
export type FactFields = z.infer<z.ZodObject<typeof factFields>>;

const BELONGS_IN_ATTRS = saying({
  bs: 'Ovaj podatak ide u "attrs".',
  en: 'This fact belongs in "attrs".',
});

/** A fact outside `attrs` would be dropped unseen, as any unknown field is, and change the result. */
export function refusingMisplacedFacts<Body extends z.ZodType>(
  body: Body,
): z.ZodType<z.output<Body>, z.input<Body>> {
  return z.preprocess((given: z.input<Body>, check) => {
    for (const key of Object.keys(given ?? {})) {
      if (ATTRIBUTES_BY_KEY.has(key) && !isTopLevel(key))
        check.addIssue({ code: 'custom', path: [key], ...BELONGS_IN_ATTRS });
    }
    return given;
  }, body);
}

type MaybeFacts = Record<string, FactValue | null | undefined>;

export function knownFacts(facts: MaybeFacts): Facts {
  return Object.fromEntries(
    Object.entries(facts).filter(
      (entry): entry is [string, FactValue] => entry[1] !== null && entry[1] !== undefined,
    ),
  );
}

export function joinFacts(fields: FactFields): Facts {
  return knownFacts({
    ...fields.attrs,
    ...Object.fromEntries(TOP_LEVEL_KEYS.map((key) => [key, fields[key]])),
  });
}

export function splitFacts(facts: Facts): SplitFacts {
  return {
    ...Object.fromEntries(TOP_LEVEL_KEYS.map((key) => [key, facts[key] ?? null])),
    attrs: Object.fromEntries(Object.entries(facts).filter(([key]) => !isTopLevel(key))),
  } as SplitFacts;
}

/** Drops what does not apply, such as a lift once a flat has become a plot. */
export function applicableFacts(facts: MaybeFacts, type: PropertyType, deal: Deal): Facts {
  return knownFacts(
    Object.fromEntries(attributesFor(type, deal).map(({ key }) => [key, facts[key]])),
  );
}
