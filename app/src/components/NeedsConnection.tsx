import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Header } from './Header';
import { MessageState } from './MessageState';
import { Screen } from './Screen';

export const NEEDS_CONNECTION_TITLE = 'Needs a connection';

interface NeedsConnectionProps {
  readonly headerTitle: string;
  /** What needs the internet, and what still works. */
  readonly message: string;
  readonly onRetry: () => void;
  readonly isRetrying?: boolean;
  /** Shown between the message and the footer. */
  readonly children?: ReactNode;
}

/** The whole screen for a slow, unreachable or failing server. */
export function NeedsConnection({
  headerTitle,
  message,
  onRetry,
  isRetrying,
  children,
}: NeedsConnectionProps): ReactElement {
  return (
    <Screen
      header={<Header title={headerTitle} />}
      footer={<Button label="Retry" isBusy={isRetrying} onPress={onRetry} />}
    >
      <MessageState
        icon={faWifi}
        title={NEEDS_CONNECTION_TITLE}
        message={message}
      />
      {children}
    </Screen>
  );
}
