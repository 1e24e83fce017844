// The commands that hold the key, run as a developer runs them, on loopback.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { listen } from '../scripts/server/listen';
import { copyProject, EXPO_CLI } from './support/project-copy';

const KEY = 'made-up$key==';
const FEED_DATE = 'Tue, 01 Jan 2030 00:00:00 GMT';
const PHONE = { 'expo-platform': 'ios', accept: 'application/json' };
const SOCKET = {
  connection: 'Upgrade',
  upgrade: 'websocket',
  'sec-websocket-version': '13',
  'sec-websocket-key': 'dGhlIHNhbXBsZSBub25jZQ==',
};

const project = copyProject();
const write = (path, text) => writeFileSync(join(project.cwd, path), text);
const script = (name) => ['--import', 'tsx', `scripts/${name}.ts`];

let lta, port, feedCalls;

beforeAll(async () => {
  lta = await listen(({ url, headers }, response) => {
    feedCalls.push(url);
    response.sendDate = false;
    if (url.includes('fault')) return response.writeHead(500).end(KEY);
    const clock = url.includes('undated') ? {} : { date: FEED_DATE, age: '4' };
    response.writeHead(headers.accountkey === KEY ? 200 : 401, clock).end('{}');
  });
});
afterAll(() => lta.close());
beforeEach(() => void (feedCalls = []));

/** Writes `.env` as Notepad and a careless hand would, with a free port. */
async function writeSettings() {
  const probe = await listen(() => {});
  port = probe.url.split(':').pop();
  probe.close();
  write(
    '.env',
    `\uFEFF# Mine\r\nLTA_ACCOUNT_KEY=${KEY}\r\n  \r\nLTA_BASE_URL\t=\t${lta.url}\r\nPORT=${port}\r\n`,
  );
}

function writeBuild(feed) {
  const bundles = 'dist/web/_expo/static/js/web';
  mkdirSync(join(project.cwd, bundles), { recursive: true });
  write('dist/web/index.html', 'The app');
  write(
    `${bundles}/main.js`,
    JSON.stringify(JSON.stringify({ extra: { feed } })),
  );
}

const ask = (path, headers = {}) =>
  new Promise((resolve, reject) => {
    get({ host: '127.0.0.1', port, path, headers, agent: false })
      .on('error', reject)
      .on('upgrade', ({ statusCode }, socket) => {
        socket.destroy();
        resolve({ status: statusCode });
      })
      .on('response', async (reply) => {
        const body = (await reply.toArray()).join('');
        resolve({ status: reply.statusCode, headers: reply.headers, body });
      });
  });

describe.each([
  ['npm run preview', () => script('preview'), false],
  ['npm start', () => [...script('expo'), 'start', '--localhost'], true],
  [
    'npx expo start',
    () => [EXPO_CLI, 'start', '--localhost', '-p', port],
    true,
  ],
])('%s', (_, args, isDevServer) => {
  let server, closed;
  let output = '';

  beforeAll(async () => {
    await writeSettings();
    writeBuild({ baseUrl: '/feed' });
    server = spawn(process.execPath, args(), project);
    closed = once(server, 'close');
    await new Promise((resolve, reject) => {
      const collect = (chunk) => {
        output += chunk;
        if (output.includes(`:${port}`)) resolve();
      };
      server.stdout.on('data', collect);
      server.stderr.on('data', collect);
      closed.then(() => reject(new Error(output)));
    });
  }, 180_000);
  afterAll(() => {
    server.kill();
    return closed;
  });

  test('says that it is live, and forwards with the key and the feed’s clock', async () => {
    expect(output).toContain(`Live data from ${lta.url}`);
    const paths = ['/BusStops?$skip=0', '/BusRoutes?$skip=0', '/v3/BusArrival'];
    for (const path of paths) {
      expect(
        await ask(`/feed${path}`, { origin: `http://127.0.0.1:${port}` }),
      ).toMatchObject({
        status: 200,
        headers: { date: FEED_DATE, age: '4' },
      });
    }
    expect(feedCalls).toEqual(paths);
    expect((await ask('/feed/BusStops?undated')).headers.date).toBeUndefined();
    expect(await ask('/feed/BusStops?fault')).toMatchObject({
      status: 500,
      body: '',
    });
  });

  test.each([
    { host: 'other.example' },
    {
      host: 'localhost.other.example',
      origin: 'http://localhost.other.example',
    },
    { origin: 'https://other.example' },
    { origin: 'http://localhost:1' },
    { origin: 'null' },
    { 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'image' },
  ])('refuses %j', async (headers) => {
    for (const path of ['/', '/feed/BusStops']) {
      expect((await ask(path, { ...PHONE, ...headers })).status).toBe(403);
    }
    expect((await ask('/hot', { ...SOCKET, ...headers })).status).toBe(403);
    expect(feedCalls).toEqual([]);
  });

  if (!isDevServer) return;

  test.each(['localhost', '10.0.2.2', '192.168.1.20', '[::1]'])(
    'a development build that calls it %s gets the key, and reloads',
    async (name) => {
      const host = `${name}:${port}`;
      const { body } = await ask('/', { ...PHONE, host });
      expect(JSON.parse(body).extra.expoClient.extra.feed).toEqual({
        key: KEY,
        baseUrl: lta.url,
      });
      const socket = { ...SOCKET, host, origin: `http://${host}` };
      expect((await ask('/hot', socket)).status).toBe(101);
    },
  );

  test('the key is in no log', () => {
    const folder = join(project.cwd, '.expo');
    const files = readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'utf8'));
    expect([output, ...files].join()).not.toContain('made-up');
  });
});

describe('a command stops with a message', () => {
  const run = (args) =>
    spawnSync(process.execPath, args, { ...project, encoding: 'utf8' });

  test.each([
    ['npm start', [...script('expo'), 'start', '--localhost']],
    ['npx expo', [EXPO_CLI, 'config']],
  ])('%s, on a .env that yields nothing', (_, args) => {
    write('.env', Buffer.from(`\uFEFFLTA_ACCOUNT_KEY=${KEY}`, 'utf16le'));
    expect(run(args)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('.env holds no setting.'),
    });
  });

  test('npm run preview, on a sample build when there is now a key', async () => {
    await writeSettings();
    writeBuild(undefined);
    expect(run(script('preview'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Run `npm run build:web` again.'),
    });
  });
});
