import { AwaitingView, type Loadable } from './LoadStates';
import { ScreenFrame, ScrollBody } from './ScreenFrame';
import { TopBar } from './TopBar';

/** A whole screen, in place of one whose data has not come. */
export function AwaitingScreen({
  title,
  source,
}: {
  title: string;
  source: Loadable;
}) {
  return (
    <ScreenFrame head={<TopBar title={title} />}>
      <ScrollBody>
        <AwaitingView source={source} />
      </ScrollBody>
    </ScreenFrame>
  );
}
