import {failure, success} from '../result';
import {createChannel} from './channel';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openChannel(requestTicket) {
  const lines = [];
  const channel = createChannel(async (ticket, handlers) => {
    const hangUp = jest.fn();
    lines.push({ticket, hangUp, ...handlers});
    return hangUp;
  }, requestTicket);
  channel.open();
  return {channel, lines};
}

test('reconnects with a new ticket, and ignores the old line', async () => {
  let issued = 0;
  const {channel, lines} = openChannel(async () =>
    success({ticket: `ticket-${++issued}`}),
  );
  const onPaid = jest.fn();
  channel.on('slip-paid', onPaid);
  await jest.advanceTimersByTimeAsync(0);
  lines[0].onClose();
  await jest.advanceTimersByTimeAsync(1000);

  expect(lines.map(line => line.ticket)).toEqual(['ticket-1', 'ticket-2']);
  lines.forEach((line, slipId) => line.onEvent('slip-paid', {slipId}));
  expect(onPaid.mock.calls).toEqual([[{slipId: 1}]]);
});

test('waits longer after each failure, up to 30 s, until closed', async () => {
  const times = [];
  const {channel} = openChannel(async () => {
    times.push(Date.now());
    return failure('offline');
  });
  await jest.advanceTimersByTimeAsync(300_000);
  const waits = times.slice(1).map((time, at) => time - times[at]);
  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(Math.min(...waits.slice(5))).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);

  channel.close();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(times).toHaveLength(waits.length + 1);
});

test('closing while the ticket is on its way opens no line', async () => {
  const {channel, lines} = openChannel(async () => success({ticket: 'late'}));
  channel.close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(lines).toEqual([]);
});
