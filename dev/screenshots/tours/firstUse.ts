import { anEmail } from '../../../test/support/api.ts';
import { once, type, type Scene, type Step } from '../steps.ts';
import type { Studio } from '../Studio.ts';

const EMPTY_PATHS = [
  'pipeline',
  'enquiries',
  'lost',
  'attention',
  'schedule',
  'calendar?view=day',
  'calendar?view=week',
  'calendar?view=month',
  'customers',
  'invoices',
  'prices',
  'messages',
  'reports',
  'time-off',
  'team',
  'settings/vehicles',
  'notices',
  'unsent',
];

/** Signing in, and then a business with nothing in it. */
export async function tourFirstUse(studio: Studio): Promise<void> {
  const { server } = studio.rig;
  const door = `${server.url}/app/`;
  const askForCode: Step[] = [
    app => app.field('Email').fill(anEmail('olive')),
    'Email me a code',
  ];
  await studio.shoot(studio.sitter(), 'door', {
    'sign-in': [door, app => app.field('Email').waitFor()],
    'wrong-email': [door, type('Email', 'olive'), 'Email me a code'],
    code: [door, ...askForCode, type('Six-digit code', '204')],
    'wrong-code': [door, ...askForCode, type('Six-digit code', '000000')],
  });

  const arrive = once(app => app.signIn(anEmail('olive')));
  await studio.shoot(studio.sitter(), 'door', {
    create: [door, arrive, type('Business name', '')],
    'create-errors': [door, arrive, 'Create business'],
  });

  await studio.shoot(studio.sitter(), 'door', {
    join: [
      door,
      once(async app => {
        const wen = {
          name: 'Wen',
          email: anEmail('wen'),
          role: 'crew',
        } as const;
        for (const name of ['North Shore Vans', 'Kestrel Removals'])
          await (await server.signUp({ name })).create('member.invite', wen);
        await app.signIn(wen.email);
      }),
      app => app.button('Create my own business').waitFor(),
    ],
  });

  await studio.shoot(
    studio.sitter(await server.signUp()),
    'empty',
    Object.fromEntries<Scene>(
      EMPTY_PATHS.map(path => [path.replace(/\W/g, '-'), [path]]),
    ),
  );
}
