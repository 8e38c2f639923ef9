import type { ReactNode } from 'react';
import { Loaded, Page } from '../../components';
import type { Loadable } from '../../utils/loadable';

/** For a page that cannot be drawn without its record. Until then it shows the title and the read's state. */
export function OnceLoaded<T>({
  title,
  read,
  children,
}: {
  title: string;
  read: Loadable<T>;
  children: (data: T) => ReactNode;
}) {
  if (read.data !== undefined) return children(read.data);
  return (
    <Page title={title}>
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}
