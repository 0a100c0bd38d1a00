import type { SampleFirm } from '../../sample/generateFirm.ts';
import type { Studio } from '../Studio.ts';
import { billingScenes } from './billingScenes.ts';
import { businessScenes } from './businessScenes.ts';
import { customerScenes } from './customerScenes.ts';
import { CALENDAR_SCENES, jobScenes, siteScenes } from './jobScenes.ts';

/** The sample firm as its owner sees it. Nothing is saved. */
export async function tourOffice(
  studio: Studio,
  { jobs, logins }: SampleFirm,
): Promise<void> {
  const owner = studio.sitter(logins.owner);
  await studio.shoot(owner, 'jobs', jobScenes(jobs));
  await studio.shoot(owner, 'site', siteScenes(jobs));
  await studio.shoot(owner, 'calendar', CALENDAR_SCENES);
  await studio.shoot(owner, 'customers', customerScenes(jobs));
  await studio.shoot(owner, 'billing', billingScenes(jobs));
  await studio.shoot(owner, 'business', businessScenes(logins));
}
