import { numberedServices } from '../scripts/fake-feed/wire';
import { feed, labelOf, launch, rows, screen, START } from './support/launch';
import { savedStop } from './support/saved-items';
import { within } from 'expo-router/testing-library';

const chipsIn = (testID) =>
  within(screen.getByTestId(testID))
    .getAllByTestId('arrival-chip')
    .map(labelOf);

test('a card shows its picks, the three soonest others, and how many more there are', async () => {
  feed.services['01039'] = numberedServices(9, START).reverse();
  await launch('/', { saved: [savedStop('01039', { services: ['2', '99'] })] });
  expect(chipsIn('stop-card-01039')).toEqual([
    'Bus 2, one of My buses, 2 minutes',
    'Bus 99, one of My buses, No estimate',
    'Bus 1, 1 minute',
    'Bus 3, 3 minutes',
    'Bus 4, 4 minutes',
  ]);
  expect(screen.getByLabelText('and 5 more services')).toHaveTextContent('+5');
});

test('past three picks, a saved card turns the rest into chips', async () => {
  const services = ['1', '2', '3', '4', '5'];
  await launch('/saved', { saved: [savedStop('01012', { services })] });
  expect(rows('service-row')).toHaveLength(3);
  expect(chipsIn('saved-item-01012')).toEqual([
    'Bus 4, one of My buses, 4 minutes',
    'Bus 5, one of My buses, 5 minutes',
  ]);
});
