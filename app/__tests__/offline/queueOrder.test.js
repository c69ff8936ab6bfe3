import { nextEvent } from '../../services/outbox/queueOrder';

const move = (id, kind, trailer) => ({ id, kind, needs: [], vehicle: { id: trailer } });

test('a trailer’s attach waits for its earlier drop while that is retried, but another trailer’s does not', () => {
  const items = [
    move('drop', 'trailer_detach', 'A'),
    move('again', 'trailer_attach', 'A'),
    move('other', 'trailer_attach', 'B'),
  ];
  const notTheDrop = ({ id }) => id !== 'drop';
  expect(nextEvent(items, { isLive: () => true, isDue: notTheDrop }).id).toBe('other');
  expect(nextEvent(items, { isLive: notTheDrop, isDue: () => true }).id).toBe('again');
});
