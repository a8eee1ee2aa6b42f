import { CONFIDENCE_LABELS, type Confidence } from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { Badge, type Tone } from '@/ui';

const TONES: Record<Confidence, Tone> = { high: 'good', medium: 'action', low: 'caution' };

export function ConfidenceBadge({ confidence }: { confidence: Confidence }): ReactElement {
  return <Badge tone={TONES[confidence]} label={CONFIDENCE_LABELS[confidence][useLanguage()]} />;
}
