import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { freePort } from './freePort.ts';
import { waitFor } from './waitFor.ts';

/** Debian's Dovecot on loopback, as an ordinary user. Every name has a mailbox. */
export async function startDovecot() {
  const user = process.getuid?.() === 0 ? 'nobody' : userInfo().username;
  const id = (flag: string) =>
    execFileSync('id', [flag, user]).toString().trim();
  const [uid, gid] = [Number(id('-u')), Number(id('-g'))];
  const folder = await mkdtemp(join(tmpdir(), 'vanbook-dovecot-'));
  await chown(folder, uid, gid);
  const port = await freePort();
  const config = join(folder, 'dovecot.conf');
  await writeFile(
    config,
    `protocols = imap
    listen = 127.0.0.1
    ssl = no
    base_dir = ${folder}/run
    state_dir = ${folder}/state
    log_path = ${folder}/log
    mail_location = maildir:${folder}/mail/%n
    first_valid_uid = 1
    default_login_user = ${user}
    default_internal_user = ${user}
    default_internal_group = ${id('-gn')}
    passdb {
      driver = static
      args = password=p@ss
    }
    userdb {
      driver = static
      args = uid=${uid} gid=${gid}
    }
    service anvil {
      chroot =
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
    }
    `,
  );
  const dovecot = spawn('/usr/sbin/dovecot', ['-F', '-c', config], {
    uid,
    gid,
    stdio: 'inherit',
  });
  const exited = once(dovecot, 'exit');
  await waitFor('Dovecot', async () =>
    (await readFile(join(folder, 'log'), 'utf8').catch(() => '')).includes(
      'starting up',
    ),
  );
  return {
    urlOf: (name: string) =>
      `imap://${name}%40firm.example:p%40ss@127.0.0.1:${port}`,
    async stop() {
      dovecot.kill();
      await exited;
      await rm(folder, { recursive: true, maxRetries: 5 });
    },
  };
}
