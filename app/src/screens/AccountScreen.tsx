import { useState, type ReactElement } from 'react';

import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { AccountLinks } from '../features/account/AccountLinks';
import { AccountOverview } from '../features/account/AccountOverview';
import {
  DeleteDataSheet,
  type DeletionScope,
} from '../features/account/DeleteDataSheet';
import { DeletionDone } from '../features/account/DeletionDone';
import { DeletionPending } from '../features/account/DeletionPending';
import { useSignInOnExpiry } from '../features/account/useSignInOnExpiry';
import { useDeletionResult, useSession } from '../state/account';
import { useComparisonIds } from '../state/comparisons';

export function AccountScreen(): ReactElement {
  const session = useSession();
  const deletionResult = useDeletionResult();
  const comparisonCount = useComparisonIds()?.length ?? 0;
  const [deletionScope, setDeletionScope] = useState<DeletionScope>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useSignInOnExpiry();

  function openDeletionSheet(): void {
    setDeletionScope({ session, comparisonCount });
    setIsSheetVisible(true);
  }

  function renderContent(): ReactElement {
    if (session.status === 'loading') {
      return <Screen header={<Header title="Account" />} />;
    }
    if (deletionResult) {
      return <DeletionDone result={deletionResult} />;
    }
    const links = <AccountLinks onDeleteData={openDeletionSheet} />;
    // Every deletion is briefly pending, so the content behind the sheet keeps its state.
    const { status } =
      isSheetVisible && deletionScope ? deletionScope.session : session;
    return status === 'deletion_pending' ? (
      <DeletionPending>{links}</DeletionPending>
    ) : (
      <AccountOverview>{links}</AccountOverview>
    );
  }

  return (
    <>
      {renderContent()}
      {deletionScope && (
        <DeleteDataSheet
          {...deletionScope}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
