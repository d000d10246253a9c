import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../state/useAsyncAction';

interface ExternalLinkRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly onOpen: () => Promise<void>;
}

/** A row that leaves the app for the browser or the store. */
export function ExternalLinkRow({
  title,
  subtitle,
  onOpen,
}: ExternalLinkRowProps): ReactElement {
  const { runAction, errorCode } = useAsyncAction(onOpen);
  return (
    <ListRow
      title={title}
      titleVariant="body"
      subtitle={errorCode ? 'This phone could not open the page.' : subtitle}
      trailing={<Icon icon={faArrowUpRightFromSquare} size={12} />}
      onPress={runAction}
    />
  );
}
