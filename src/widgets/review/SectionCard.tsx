import type { ReactNode } from 'react';

import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';

type SectionCardProps = { title: string; children: ReactNode };

export function SectionCard({ title, children }: SectionCardProps) {
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
