import type { ReactNode } from 'react';
import { Page, type PageProps } from './Page';
import { Loaded } from './states';
import type { Loadable } from '../utils/loadable';

/** Stands in for a page that cannot be drawn without its data, such as a form that starts from a record. */
export function WhenLoaded<T>({
  read,
  children,
  ...page
}: PageProps & { read: Loadable<T>; children: (data: T) => ReactNode }) {
  if (read.data !== undefined) return children(read.data);
  return (
    <Page {...page}>
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}
