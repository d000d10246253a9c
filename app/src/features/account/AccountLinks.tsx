import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../state/account';
import { useServices } from '../../state/services';
import { ExternalLinkRow } from '../legal/ExternalLinkRow';

export function AccountLinks({
  onDeleteData,
}: {
  readonly onDeleteData: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { billing } = useServices().capabilities;
  const isSignedIn = useAccount() !== null;
  return (
    <View>
      <ExternalLinkRow
        title="Manage subscription"
        subtitle={
          isSignedIn ? 'Plans renew monthly until you cancel.' : undefined
        }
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
