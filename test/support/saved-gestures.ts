import { act, fireEvent, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { screen, wait } from './launch';
import { phone } from './phone';

async function pan(testID, start, end, state = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state, ...end },
    ]),
  );
  await wait(600);
}

/** Long-presses the card at one place and lets go at another. */
export const drag = (from, to, state?) =>
  pan('saved-drag', { y: from * 100 + 50 }, { y: to * 100 + 50 }, state);

export const swipe = (refId, distance = 200) =>
  pan(`swipe-id-${refId}`, {}, { translationX: -distance, velocityX: 0 });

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
