import type { ComponentProps } from 'react';

import { Page } from './Page';
import { Loaded } from './States';

/** `Loaded`, for children that draw their own page. */
export function PageUntilLoaded<Data>(props: ComponentProps<typeof Loaded<Data>>) {
  const { data } = props.query;
  return data === undefined || data === null ? (
    <Page title="">
      <Loaded {...props} />
    </Page>
  ) : (
    props.children(data)
  );
}
