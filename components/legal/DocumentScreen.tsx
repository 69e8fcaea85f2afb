import type { ReactElement } from 'react';

import { Header } from '@/components/common/Header';
import type { IconName } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';

import { ContactCard } from './ContactCard';
import { SectionCard } from './SectionCard';

interface DocumentScreenProps<SectionName extends string> {
  document: { title: string; introduction: string; sections: Record<SectionName, { title: string; items: string[] }> };
  /** The sections in display order. */
  sections: { name: SectionName; icon: IconName }[];
}

/** A text in sections, which ends with the operator's contact. */
export function DocumentScreen<SectionName extends string>({
  document,
  sections,
}: DocumentScreenProps<SectionName>): ReactElement {
  return (
    <Screen header={<Header title={document.title} hasBackButton />}>
      <ScrollContent>
        <Text tone="textSecondary">{document.introduction}</Text>
        {sections.map(({ name, icon }) => (
          <SectionCard key={name} icon={icon} title={document.sections[name].title}>
            {document.sections[name].items.map((item) => (
              <Text key={item}>{item}</Text>
            ))}
          </SectionCard>
        ))}
        <ContactCard />
      </ScrollContent>
    </Screen>
  );
}
