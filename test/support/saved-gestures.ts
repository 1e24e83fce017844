import { act, fireEvent, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { idsOf, screen, wait } from './launch';
import { phone } from './phone';

/** Reanimated cannot move a plain view under Jest, so its calls are recorded. */
export let cardMoves;
beforeEach(() => {
  cardMoves = jest
    .spyOn(
      require('react-native-reanimated/lib/module/platformFunctions/setNativeProps'),
      'setNativeProps',
    )
    .mockImplementation(() => {})
    .mockClear();
});

/** The middle of the card at an index, in a list whose rows are 100 pt high. */
const middleOf = (index) => ({ y: index * 100 + 50 });

/** A whole pan, as the native side reports it, with no pause after it. */
async function pan(testID, start, end, lastState = State.END) {
  const { handlerTag } = screen
    .UNSAFE_getAllByType(PanGestureHandler)
    .find(({ props }) => props.testID === testID).instance;
  const send = (event) =>
    act(async () =>
      DeviceEventEmitter.emit(
        'oldState' in event
          ? 'onGestureHandlerStateChange'
          : 'onGestureHandlerEvent',
        { handlerTag, translationX: 0, velocityX: 0, ...event },
      ),
    );
  await send({ ...start, oldState: State.UNDETERMINED, state: State.BEGAN });
  await send({ ...start, oldState: State.BEGAN, state: State.ACTIVE });
  await send({ ...end, state: State.ACTIVE });
  await send({ ...end, oldState: State.ACTIVE, state: lastState });
}

/** Long-presses the card at one place and lets go at another. */
export async function drag(from, to, state?) {
  await pan('saved-drag', middleOf(from), middleOf(to), state);
  await wait(600);
}

export const swipeAtOnce = (index, distance = 200) =>
  pan('saved-swipe', middleOf(index), { translationX: -distance });

export async function swipe(refId, distance?) {
  await swipeAtOnce(idsOf('saved-item-').indexOf(refId), distance);
  await wait(600);
}

export const cardOf = (refId) => screen.getByTestId(`saved-item-${refId}`);

export const cardButtonOf = (refId) =>
  within(cardOf(refId)).getAllByRole('button')[0];

/** Does what a screen reader does for one of a card's actions. */
export async function perform(refId, actionName) {
  fireEvent(cardButtonOf(refId), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await wait(100);
}

export const storedItems = () => JSON.parse(phone.storage.get('saved')).items;
