import { z } from 'zod';

import { day, id, moment } from '../api';
import { propertyType } from '../catalogue';
import type { Language, Localized } from '../local';

const REASON_LABELS = {
  missing_value: { bs: 'Nedostaje podatak', en: 'A value is missing' },
  invalid_value: { bs: 'Neispravan podatak', en: 'A value is not valid' },
  shifted_cells: {
    bs: 'Red ima više ćelija nego zaglavlje',
    en: 'The row has more cells than the header',
  },
  future_date: { bs: 'Datum je u budućnosti', en: 'The date is in the future' },
  outside_country: { bs: 'Izvan Bosne i Hercegovine', en: 'Outside Bosnia and Herzegovina' },
  unknown_place: { bs: 'Mjesto nije prepoznato', en: 'The place is not recognised' },
  part_share: { bs: 'Prodan je samo udio', en: 'Only a share was sold' },
  token_price: { bs: 'Simbolična cijena', en: 'A token price' },
  duplicate: { bs: 'Duplikat druge prodaje', en: 'A duplicate of another sale' },
  repeated_price: {
    bs: 'Ista cijena na više dijelova jednog ugovora',
    en: 'One price repeated on the parts of a deal',
  },
  far_from_neighbours: { bs: 'Cijena daleko od susjednih', en: "A price far from its neighbours'" },
} satisfies Record<string, Localized>;
export type ExclusionReason = keyof typeof REASON_LABELS;

export const exclusion = z.object({
  row: z.number(),
  source_ref: z.string().nullable(),
  reason: z.enum(Object.keys(REASON_LABELS) as ExclusionReason[]),
  /** The column at fault. */
  header: z.string().nullable(),
});
export type Exclusion = z.infer<typeof exclusion>;

export function explainExclusion({ reason, header }: Exclusion, language: Language): string {
  return REASON_LABELS[reason][language] + (header ? `: ${header}` : '');
}

export const saleFigures = z.object({
  type: propertyType,
  sale_date: day,
  area_m2: z.number(),
  price_bam: z.number(),
});
export type SaleFigures = z.infer<typeof saleFigures>;

/** With `sale`, the row was stored and can be overruled. */
export const reviewedExclusion = exclusion.extend({
  id: z.string(),
  sale: saleFigures.extend({ id, is_overruled: z.boolean() }).nullable(),
});
export type ReviewedExclusion = z.infer<typeof reviewedExclusion>;

/** Facts that could not be read, and so count as unknown. */
const unread = z.array(z.object({ header: z.string(), count: z.number() }));

const counts = z.object({
  /** Usable sales that are new or corrected. */
  imported: z.number(),
  /** Rows that replaced their earlier selves. */
  corrected: z.number(),
  unchanged: z.number(),
  excluded_count: z.number(),
  unread,
});
export type ImportCounts = z.infer<typeof counts>;

export const importReport = counts.extend({ excluded: z.array(exclusion) });
export type ImportReport = z.infer<typeof importReport>;

export const importSummary = counts.extend({
  id,
  file_name: z.string(),
  status: z.enum(['running', 'done', 'failed']),
  is_undone: z.boolean(),
  /** From 0 to 1. */
  progress: z.number(),
  error: z.string().nullable(),
  created_at: moment,
});
export type ImportSummary = z.infer<typeof importSummary>;

export const importPreview = z.object({
  row_count: z.number(),
  columns: z.array(
    z.object({ header: z.string(), field: z.string().nullable(), example: z.string() }),
  ),
  /** Why the file cannot be imported with these columns. */
  problem: z.string().nullable(),
  sales: z.array(saleFigures.extend({ row: z.number(), is_approximate: z.boolean() })),
  faulty_count: z.number(),
  unread,
  unknown_places: z.array(z.object({ name: z.string(), count: z.number() })),
});
export type ImportPreview = z.infer<typeof importPreview>;
