import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import {
  PanGestureHandler,
  State,
  type PanGestureHandlerEventPayload,
  type PanGestureHandlerProps,
  type PanGestureHandlerStateChangeEvent,
} from 'react-native-gesture-handler';
import type { TouchedCard } from './list-geometry';

export type PanEvent = PanGestureHandlerEventPayload;

/** One pan, from the moment it is recognised. */
export interface Pan {
  move(event: PanEvent): void;
  /** `isReleased` is false when the system took the touch away. */
  end(event: PanEvent, isReleased: boolean): void;
}

interface PanOverProps extends PanGestureHandlerProps {
  view: RefObject<View | null>;
  /** Asked as the finger lands, since cards may move before the pan starts. */
  findCard(y: number): TouchedCard | undefined;
  /** Asked as the pan starts, when the last gesture may have ended or deleted the card. */
  isFree(card: TouchedCard): boolean;
  onStart(card: TouchedCard): Pan;
}

/**
 * Recognises a pan on a view that is already on screen.
 *
 * `GestureDetector` has to wrap its view, so adding one later would rebuild the
 * cards. `PanGestureHandler` attaches to whatever its child's ref gives it.
 */
export function PanOver({
  view,
  findCard,
  isFree,
  onStart,
  ...criteria
}: PanOverProps): ReactElement {
  const card = useRef<TouchedCard>(undefined);
  const pan = useRef<Pan>(undefined);

  function follow({ nativeEvent }: PanGestureHandlerStateChangeEvent): void {
    const { state, y } = nativeEvent;
    if (state === State.BEGAN) card.current = findCard(y);
    pan.current?.end(nativeEvent, state === State.END);
    pan.current =
      state === State.ACTIVE && card.current && isFree(card.current)
        ? onStart(card.current)
        : undefined;
  }

  return (
    <PanGestureHandler
      {...criteria}
      touchAction="pan-y"
      onHandlerStateChange={follow}
      onGestureEvent={({ nativeEvent }) => pan.current?.move(nativeEvent)}
    >
      <StandIn view={view} />
    </PanGestureHandler>
  );
}

interface StandInProps {
  view: RefObject<View | null>;
  ref?: Ref<View | null>;
}

function StandIn({ view, ref }: StandInProps): null {
  useImperativeHandle<View | null, View | null>(ref, () => view.current, [
    view,
  ]);
  return null;
}
