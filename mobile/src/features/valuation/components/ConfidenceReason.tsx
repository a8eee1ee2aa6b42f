import { describeMeasured, explainConfidence, type Estimate } from '@kvadrat/core/valuation';
import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n';
import { Text } from '@/ui';

export function ConfidenceReason({ estimate }: { estimate: Estimate }): ReactElement {
  const language = useLanguage();
  const measured = describeMeasured(estimate, language);
  return (
    <>
      <Text variant="small" colour="ink-soft">
        {explainConfidence(estimate, language)}
      </Text>
      {measured ? (
        <Text variant="small" colour="ink-soft">
          {measured}
        </Text>
      ) : null}
    </>
  );
}
