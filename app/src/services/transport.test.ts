import {exportData, logIn, logOut, savePrefs} from '@guiche/core/api/account';
import {createSocketTicket, getServerInfo} from '@guiche/core/api/sync';
import {Refusal} from '@guiche/core/contract/problem';
import {aSnapshot, CPF} from '@/testing/fixtures';
import {held} from '@/testing/held';
import {listenOnLoopback} from '@/testing/loopback';
import {sendOverHttp} from './http-wire';
import {createTransport} from './transport';

const json = (response, status, body) =>
  response.writeHead(status).end(JSON.stringify(body));

const refusing = (code, extras?) => response => {
  const problem = new Refusal(code, extras).toProblem();
  json(response, problem.status, problem);
};

async function connect(respond) {
  const {origin, received} = await listenOnLoopback(respond);
  const session = {token: 'secret', deviceId: 'device-1'};
  const onRefused = jest.fn();
  const call = createTransport(request => sendOverHttp(origin, request), {
    credentials: () => ({...session}),
    onRefused,
  });
  return {call, received, session, onRefused};
}

afterEach(() => jest.useRealTimers());

test('sends the token and device id, and reads the answer', async () => {
  const {prefs} = aSnapshot();
  const {call, received} = await connect(reply => json(reply, 200, prefs));
  const result = await call(savePrefs, {body: {alertLeadDays: 3}});
  expect(result).toEqual({ok: true, value: prefs});
  expect(received).toMatchObject([
    {
      url: '/api/v1/prefs',
      body: '{"alertLeadDays":3}',
      headers: {authorization: 'Bearer secret', 'x-device-id': 'device-1'},
    },
  ]);
});

test('a refusal keeps its code and details, and the session', async () => {
  const {call, received, onRefused} = await connect(
    refusing('rate_limited', {retryAfterSeconds: 60}),
  );
  expect(await call(logIn, {body: {cpf: CPF, password: 'x'}})).toEqual({
    ok: false,
    error: {code: 'rate_limited', retryAfterSeconds: 60},
  });
  expect(received[0].headers.authorization).toBeUndefined();
  expect(onRefused).not.toHaveBeenCalled();
});

test.each(['unauthenticated', 'device_inactive'])(
  '%s ends the session',
  async code => {
    const {call, onRefused} = await connect(refusing(code));
    await call(createSocketTicket, {});
    expect(onRefused).toHaveBeenCalledWith(code);
  },
);

test("a proxy's own 403 does not end the session", async () => {
  const {call, onRefused} = await connect(reply => reply.writeHead(403).end());
  const {error} = await call(createSocketTicket, {});
  expect(error.code).toBe('invalid_answer');
  expect(onRefused).not.toHaveBeenCalled();
});

test.each([getServerInfo, logOut])(
  "a captive portal's page is no answer to $path",
  async route => {
    const {call} = await connect(reply => reply.end('<html>Wi-Fi</html>'));
    expect((await call(route, {})).error.code).toBe('invalid_answer');
  },
);

test('a read is repeated after a dropped connection and a 502', async () => {
  const {server} = aSnapshot();
  const {call} = await connect((reply, count) => {
    if (count === 1) reply.destroy();
    else json(reply, count === 2 ? 502 : 200, server);
  });
  expect(await call(getServerInfo, {})).toEqual({ok: true, value: server});
});

test('a write is repeated only under an idempotency key', async () => {
  const {call, received} = await connect(reply => reply.destroy());
  expect((await call(logOut, {})).error.code).toBe('offline');
  expect(received).toHaveLength(1);

  await call(logOut, {}, {idempotencyKey: 'key-1'});
  const keys = received.map(({headers}) => headers['idempotency-key']);
  expect(keys).toEqual([undefined, 'key-1', 'key-1', 'key-1']);
});

test('gives up after 15 s, even in the middle of a body', async () => {
  const stalled = held();
  const {call, received} = await connect(reply => {
    reply.write('{', stalled.reply);
  });
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const pending = call(getServerInfo, {});
  await stalled.asked;
  jest.advanceTimersByTime(15_000);
  expect((await pending).error.code).toBe('timeout');
  expect(received).toHaveLength(1);
});

test("an old session's refusal does not end the new one", async () => {
  const {call, session, onRefused} = await connect(reply => {
    session.token = 'newer';
    refusing('unauthenticated')(reply);
  });
  expect((await call(createSocketTicket, {})).error.code).toBe('superseded');
  expect(onRefused).not.toHaveBeenCalled();
});

test('a download keeps its name and bytes', async () => {
  const disposition = "attachment; filename*=UTF-8''certid%C3%A3o.pdf";
  const {call} = await connect(reply =>
    reply.setHeader('content-disposition', disposition).end('%PDF'),
  );
  const {value} = await call(exportData, {});
  expect(value.name).toBe('certidão.pdf');
  expect(Buffer.from(value.bytes).toString()).toBe('%PDF');
});
