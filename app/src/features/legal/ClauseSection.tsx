import type { LegalClause } from '@akin/protocol';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

interface ClauseSectionProps {
  readonly title: string;
  readonly clauses: readonly LegalClause[];
}

export function ClauseSection({
  title,
  clauses,
}: ClauseSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      {clauses.map(({ topic, text }) => (
        <ListRow
          key={topic}
          title={topic}
          subtitle={text}
          subtitleVariant="body"
        />
      ))}
    </>
  );
}
