import type { FeaturedJobs } from '../../sample/showcase.ts';
import { pickFile, type, type Scenes } from '../steps.ts';

const LIST = [
  'Name,Mobile,Email,Address',
  'Ana Reyes,0491 570 006,ana@example.com,"4 Wren St, Newtown NSW 2042"',
  'Bo Lindgren,0491 570 313,bo at example,',
  ',,,9 Gull Ave',
].join('\n');

export function customerScenes(jobs: FeaturedJobs): Scenes {
  const { customerId } = jobs.today;
  const merge = `customers/${customerId}/merge`;
  const duplicate = type('Search for the duplicate', 'Noor');
  return {
    list: ['customers'],
    tags: ['customers', /^Tag/],
    one: [`customers/${customerId}`],
    archived: [`customers/${jobs.archivedCustomer.customerId}`],
    edit: [`customers/edit/${customerId}`],
    errors: ['customers/edit', type(/^Email/, 'jo@'), 'Save customer'],
    merge: [merge, duplicate],
    'merge-these': [merge, duplicate, /Al-Sayed/],
    import: ['customers/import'],
    'import-refused': ['customers/import', pickFile('list.csv', '\n')],
    'import-preview': [
      'customers/import',
      pickFile('list.csv', LIST),
      app => app.button('Choose another file').waitFor(),
    ],
    'no-match': ['customers', type('Search customers', 'zzz')],
  };
}
