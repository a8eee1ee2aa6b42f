import {
  formatArea,
  formatDay,
  formatDistance,
  formatEuros,
  formatKm,
  type Language,
} from '@kvadrat/core/local';
import {
  CONFIDENCE_LABELS,
  describeDataAge,
  describeMeasured,
  describeMunicipality,
  describeProperty,
  effectSource,
  explainConfidence,
  explainShortage,
  explanationSteps,
  formatPerM2,
  formatRange,
  SOURCE_LABELS,
  totalRange,
  VALUATION_TEXTS,
  type Adjustment,
  type Comparable,
  type EstimatedValuation,
  type NearbySale,
  type UnestimatedValuation,
  type Valuation,
} from '@kvadrat/core/valuation';

import { PDF_COLOURS, PDF_MARGIN, renderPdf, type PdfDocument } from '../../platform/pdf';

const SALE_HEADINGS = {
  bs: ['Udaljenost', 'Datum', 'Kvadratura', 'Cijena', 'Po m²', 'Prilagođeno'],
  en: ['Distance', 'Date', 'Area', 'Price', 'Per m²', 'Adjusted'],
};
const APPROXIMATE = {
  bs: '≈ Mjesto prodaje je poznato samo približno.',
  en: '≈ The place of this sale is known only roughly.',
};

const ROW_HEIGHT = 14;
/** As many adjustments as the page has room for. */
const MOST_STEPS = 17;

const widthOf = (pdf: PdfDocument): number => pdf.page.width - 2 * PDF_MARGIN;

function write(
  pdf: PdfDocument,
  text: string,
  { size = 9, font = 'regular', colour = PDF_COLOURS.ink, above = 3 } = {},
): void {
  pdf
    .font(font)
    .fontSize(size)
    .fillColor(colour)
    .text(text, PDF_MARGIN, pdf.y + above, { width: widthOf(pdf) });
}

const heading = (pdf: PdfDocument, text: string): void =>
  write(pdf, text, { size: 11, font: 'bold', above: 12 });
const note = (pdf: PdfDocument, text: string): void =>
  write(pdf, text, { size: 7.5, colour: PDF_COLOURS.soft });

/** The first cell is set to the left and the others to the right; `shares` divide the width. */
function row(pdf: PdfDocument, cells: string[], shares: number[], font = 'regular'): void {
  const top = pdf.y;
  let left = PDF_MARGIN;
  pdf.font(font).fontSize(8.5).fillColor(PDF_COLOURS.ink);
  cells.forEach((cell, index) => {
    const width = widthOf(pdf) * (shares[index] ?? 0);
    pdf.text(cell, left, top + 2, {
      width,
      height: ROW_HEIGHT,
      ellipsis: true,
      align: index ? 'right' : 'left',
    });
    left += width;
  });
  pdf.rect(PDF_MARGIN, top + ROW_HEIGHT, widthOf(pdf), 0.4).fill(PDF_COLOURS.line);
  pdf.y = top + ROW_HEIGHT;
}

function drawSales(pdf: PdfDocument, sales: (NearbySale | Comparable)[], language: Language): void {
  const headings = SALE_HEADINGS[language].slice(
    0,
    sales.some((sale) => 'adjusted_per_m2' in sale) ? 6 : 5,
  );
  const shares = headings.map(() => 1 / headings.length);
  row(pdf, headings, shares, 'bold');
  for (const sale of sales) {
    const cells = [
      `${sale.is_approximate ? '≈ ' : ''}${formatDistance(sale.distance_m, language)}`,
      formatDay(sale.sale_date, language),
      formatArea(sale.area_m2, language),
      formatKm(sale.price_bam, language),
      formatPerM2(sale.per_m2, language),
      ...('adjusted_per_m2' in sale ? [formatPerM2(sale.adjusted_per_m2, language)] : []),
    ];
    row(pdf, cells, shares);
  }
  if (sales.some((sale) => sale.is_approximate)) note(pdf, APPROXIMATE[language]);
}

function drawRangeBar(pdf: PdfDocument, valuation: EstimatedValuation): void {
  const { low, high } = totalRange(valuation);
  const top = pdf.y + 8;
  const share = high > low ? (valuation.total - low) / (high - low) : 0.5;
  pdf.roundedRect(PDF_MARGIN, top, widthOf(pdf), 6, 3).fill(PDF_COLOURS.tint);
  pdf.circle(PDF_MARGIN + widthOf(pdf) * share, top + 3, 5).fill(PDF_COLOURS.action);
  pdf.y = top + 9;
}

/** Past what fits, the smallest adjustments are multiplied into one line for each source. */
function fittingPage(adjustments: Adjustment[]): Adjustment[] {
  if (adjustments.length <= MOST_STEPS) return adjustments;
  const largest = adjustments
    .filter(({ factor }) => factor !== 'other')
    .sort((a, b) => Math.abs(b.pct) - Math.abs(a.pct))
    .slice(0, MOST_STEPS - effectSource.options.length);
  const rest = effectSource.options.flatMap((source) => {
    const folded = adjustments.filter((each) => each.source === source && !largest.includes(each));
    const ratio = folded.reduce((product, { pct }) => product * (1 + pct / 100), 1);
    return folded.length ? [{ factor: 'other', source, pct: 100 * (ratio - 1) }] : [];
  });
  return [...largest, ...rest];
}

function drawExplanation(
  pdf: PdfDocument,
  valuation: EstimatedValuation,
  language: Language,
): void {
  const steps = explanationSteps(
    { ...valuation, adjustments: fittingPage(valuation.adjustments) },
    language,
  );
  const shares = [0.58, 0.22, 0.2];
  heading(pdf, VALUATION_TEXTS.explanation[language]);
  row(
    pdf,
    [VALUATION_TEXTS.median[language], '', formatPerM2(valuation.median_per_m2, language)],
    shares,
  );
  for (const { label, source, change } of steps)
    row(pdf, [label, SOURCE_LABELS[source][language], change], shares);
  row(
    pdf,
    [VALUATION_TEXTS.estimatePerM2[language], '', formatPerM2(valuation.per_m2, language)],
    shares,
    'bold',
  );
}

function drawEstimate(pdf: PdfDocument, valuation: EstimatedValuation, language: Language): void {
  write(pdf, formatKm(valuation.total, language), { size: 26, font: 'bold', above: 10 });
  write(
    pdf,
    `${formatEuros(valuation.total, language)} · ${formatPerM2(valuation.per_m2, language)}`,
    { size: 10, colour: PDF_COLOURS.soft, above: 0 },
  );
  drawRangeBar(pdf, valuation);
  write(
    pdf,
    `${VALUATION_TEXTS.range[language]}: ${formatRange(valuation, language)} · ${CONFIDENCE_LABELS[valuation.confidence][language]}`,
    { font: 'bold' },
  );
  write(
    pdf,
    [explainConfidence(valuation, language), describeMeasured(valuation, language)].join(' '),
    { size: 8.5 },
  );
  drawExplanation(pdf, valuation, language);
  heading(pdf, VALUATION_TEXTS.comparables[language]);
  drawSales(pdf, valuation.comparables, language);
  note(pdf, VALUATION_TEXTS.adjustedMeans[language]);
}

function drawShortage(pdf: PdfDocument, valuation: UnestimatedValuation, language: Language): void {
  const { municipality, nearest_sales } = valuation;
  write(pdf, VALUATION_TEXTS.notEnough[language], { size: 20, font: 'bold', above: 14 });
  write(pdf, explainShortage(valuation.comparable_count, language));
  if (!municipality && nearest_sales.length === 0) return;
  heading(pdf, VALUATION_TEXTS.contextOnly[language]);
  if (municipality)
    write(
      pdf,
      `${describeMunicipality(municipality, language)}: ${formatPerM2(municipality.per_m2, language)}`,
    );
  if (nearest_sales.length === 0) return;
  heading(pdf, VALUATION_TEXTS.nearest[language]);
  drawSales(pdf, nearest_sales, language);
}

export function valuationPdf(valuation: Valuation, language: Language): Promise<Buffer> {
  const title = VALUATION_TEXTS.title[language];
  const age = describeDataAge(valuation, language);
  const warning = { font: 'bold', size: 8.5, colour: PDF_COLOURS.caution };
  return renderPdf({ title, language }, (pdf) => {
    write(pdf, 'Kvadrat', { size: 12, font: 'bold', colour: PDF_COLOURS.brand, above: 0 });
    write(pdf, `${title} · ${formatDay(valuation.valued_on, language)}`, {
      size: 15,
      font: 'bold',
    });
    write(pdf, `${describeProperty(valuation.inputs, language)} · ${valuation.place_name}`, {
      size: 10,
    });
    if (valuation.uses_sample_data) write(pdf, VALUATION_TEXTS.sample[language], warning);
    if (age?.isOld) write(pdf, age.text, warning);
    if (valuation.status === 'ok') drawEstimate(pdf, valuation, language);
    else drawShortage(pdf, valuation, language);
    pdf.y += 6;
    note(
      pdf,
      [
        VALUATION_TEXTS.disclaimer[language],
        age?.isOld ? '' : age?.text,
        `Model ${valuation.model_version}.`,
      ]
        .filter(Boolean)
        .join(' '),
    );
  });
}
