import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { useServices } from '../../state/services';
import { ExternalLinkRow } from '../legal/ExternalLinkRow';

export function AccountLinks({
  onDeleteData,
}: {
  readonly onDeleteData: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { billing } = useServices().capabilities;
  return (
    <View>
      <ExternalLinkRow
        title="Manage subscription"
        subtitle="Plans renew monthly until you cancel."
        onOpen={() => billing.openSubscriptionManagement()}
      />
      <ListRow
        title="Legal note"
        titleVariant="body"
        onPress={() => navigation.navigate('LegalNote')}
      />
      <ListRow
        title="Delete my data"
        titleVariant="body"
        onPress={onDeleteData}
      />
    </View>
  );
}
