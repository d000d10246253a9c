import { DISCLAIMER } from '@akin/engine';
import { PRIVACY_CLAUSES, TERMS_CLAUSES } from '@akin/protocol';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Header } from '../components/Header';
import { ListRow } from '../components/ListRow';
import { PageTitle } from '../components/PageTitle';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { ClauseSection } from '../features/legal/ClauseSection';
import { CREDITS } from '../features/legal/credits';
import { ExternalLinkRow } from '../features/legal/ExternalLinkRow';
import { useServices } from '../state/services';

export function LegalNoteScreen(): ReactElement {
  const { apiBaseUrl, appVersion } = useServices().capabilities;
  return (
    <Screen header={<Header title="Legal note" />}>
      <PageTitle
        title="A measure, not a verdict"
        description={<Text>{DISCLAIMER}</Text>}
      />
      <ClauseSection title="What leaves the phone" clauses={PRIVACY_CLAUSES} />
      <ExternalLinkRow
        title="Privacy policy"
        onOpen={() => Linking.openURL(`${apiBaseUrl}/privacy`)}
      />
      <ClauseSection
        title="Purchase and subscription terms"
        clauses={TERMS_CLAUSES}
      />
      <ExternalLinkRow
        title="Terms of use"
        onOpen={() => Linking.openURL(`${apiBaseUrl}/terms`)}
      />
      <ClauseSection title="Credits" clauses={CREDITS} />
      <ListRow
        title="Akin"
        subtitle={`Version ${appVersion}`}
        subtitleVariant="figure"
      />
    </Screen>
  );
}
