import type { ReactElement } from 'react';
import { Page, Skeleton } from '../ui';
import type { PageProps } from '../ui/Page';

export function LoadingPage({ width }: Pick<PageProps, 'width'>): ReactElement {
  return (
    <Page width={width}>
      <Skeleton />
    </Page>
  );
}
