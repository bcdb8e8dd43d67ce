import { useDeferredValue } from 'react';

import Screen from './Screen';
import Skeleton from './Skeleton';

/** Shows a skeleton first, so that the transition starts before a long screen has rendered. */
export default function DeferredScreen({ renderScreen }) {
  const isFirstRender = useDeferredValue(false, true);
  if (!isFirstRender) return renderScreen();
  return (
    <Screen>
      <Skeleton shape="detail" />
    </Screen>
  );
}
