import { Card } from '@/ui/Card';
import { IconHeading } from '@/ui/IconHeading';
import type { PremiumFeature } from './openPaywall';
import { benefits } from './paywallContent';

/** What Premium includes, starting with `leadingFeature`. */
export function BenefitList({ leadingFeature }: { leadingFeature: PremiumFeature }) {
  const orderedBenefits = [
    ...benefits.filter(({ feature }) => feature === leadingFeature),
    ...benefits.filter(({ feature }) => feature !== leadingFeature),
  ];
  return (
    <Card>
      {orderedBenefits.map(({ feature, ...heading }) => (
        <IconHeading key={feature} {...heading} />
      ))}
    </Card>
  );
}
