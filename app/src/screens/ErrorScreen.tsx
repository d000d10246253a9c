import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../components/Button';
import { MessageState } from '../components/MessageState';
import { Screen } from '../components/Screen';
import { describeError } from '../features/errors/describeError';

/** Replaces the navigator after a render error. Resetting reloads all state and opens Home. */
export function ErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen
      footer={<Button label="Back to Home" onPress={resetErrorBoundary} />}
    >
      <MessageState
        icon={faTriangleExclamation}
        {...describeError('unexpected')}
      />
    </Screen>
  );
}
