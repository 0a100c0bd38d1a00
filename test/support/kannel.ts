import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './freePort.ts';
import { waitFor } from './waitFor.ts';

const HERE = '127.0.0.1';

/** Runs one of Kannel's programs, and waits for it to log that it is ready. */
async function startProgram(path: string, args: string[], ready: RegExp) {
  const child = spawn(path, args);
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  const program = {
    output: '',
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
  for (const stream of [child.stdout!, child.stderr!])
    stream.setEncoding('utf8').on('data', text => (program.output += text));
  await waitFor(
    path,
    () => ready.test(program.output) || child.exitCode !== null,
  ).catch(() => {});
  if (ready.test(program.output)) return program;
  await program.stop();
  throw new Error(`${path} did not start:\n${program.output}`);
}

const group = (name: string, settings: Record<string, string | number>) =>
  Object.entries({ group: name, ...settings })
    .map(entry => entry.join(' = '))
    .join('\n');

const bytesOf = (encoded: string) =>
  Buffer.from(
    encoded
      .replace(/\+/g, ' ')
      .replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );

/** The carrier logs a part as `text …`, `ucs-2 …` or `udh <header> data …`. A header ends in the part's number. */
function readPart(line: string) {
  const [, header, type, content = ''] = /^(?:udh (\S+) )?(\S+) (.*)$/.exec(
    line,
  )!;
  const bytes =
    type === 'text' && !header ? Buffer.from(content) : bytesOf(content);
  return {
    number: header ? bytesOf(header).at(-1)! : 1,
    text: bytes.includes(0)
      ? bytes.swap16().toString('utf16le')
      : bytes.toString(),
  };
}

/** Debian's Kannel on loopback, with its fake carrier in place of a phone network. */
export async function startKannel() {
  const folder = await mkdtemp(join(tmpdir(), 'vanbook-kannel-'));
  const config = join(folder, 'kannel.conf');
  const [admin, boxes, link, http] = await Promise.all(
    [1, 2, 3, 4].map(freePort),
  );
  const groups = [
    group('core', {
      'admin-interface': HERE,
      'admin-port': admin!,
      'admin-password': 'unused',
      'smsbox-interface': HERE,
      'smsbox-port': boxes!,
      'dlr-storage': 'internal',
    }),
    group('smsc', {
      smsc: 'fake',
      'our-host': HERE,
      port: link!,
      'connect-allow-ip': HERE,
    }),
    group('smsbox', {
      'bearerbox-host': HERE,
      'sendsms-interface': HERE,
      'sendsms-port': http!,
    }),
    group('sendsms-user', {
      username: 'vanbook',
      password: 'secret',
      concatenation: 'true',
      'max-messages': 10,
    }),
  ];
  await writeFile(config, `${groups.join('\n\n')}\n`);

  const running: Awaited<ReturnType<typeof startProgram>>[] = [];
  async function stop() {
    await Promise.all(running.map(program => program.stop()));
    await rm(folder, { recursive: true });
  }
  try {
    running.push(
      await startProgram('/usr/sbin/bearerbox', [config], /Start-up done/),
    );
    running.push(
      await startProgram(
        '/usr/sbin/smsbox',
        [config],
        /Connected to bearerbox/,
      ),
    );
    running.push(
      await startProgram(
        '/usr/lib/kannel/test/fakesmsc',
        ['-H', HERE, '-r', `${link}`, '-m', '0', '1 2 text unsent'],
        /fakesmsc starting/,
      ),
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    stop,
    url: `http://${HERE}:${http}/cgi-bin/sendsms?username=vanbook&password=secret&from=Kestrel&charset=UTF-8&coding={coding}&to={to}&text={text}`,
    /** What has reached a phone, in the parts that it was sent in. */
    partsTo: (phone: string) =>
      [...running[2]!.output.matchAll(/Got message \d+: <\S+ (\S+) (.*)>$/gm)]
        .filter(([, to]) => to === phone)
        .map(([, , line]) => readPart(line!))
        .sort((a, b) => a.number - b.number)
        .map(part => part.text),
  };
}
