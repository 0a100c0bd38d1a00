import { mkdir } from 'node:fs/promises';
import type { BrowserRig } from '../../test/support/browser.ts';
import { seedFirm } from '../seedFirm.ts';
import { Studio, type Order } from './Studio.ts';
import { tourCrew } from './tours/crew.ts';
import { tourCustomerPages } from './tours/customerPages.ts';
import { tourFirstUse } from './tours/firstUse.ts';
import { tourLongNames } from './tours/longNames.ts';
import { tourOffice } from './tours/office.ts';

export async function takeGallery(
  rig: BrowserRig,
  order: Order,
): Promise<void> {
  await mkdir(order.folder, { recursive: true });
  const studio = new Studio(rig, order);
  const firm = await seedFirm(rig.server);
  await tourOffice(studio, firm);
  await tourCustomerPages(studio, firm);
  await tourCrew(studio, firm);
  await tourFirstUse(studio);
  await tourLongNames(studio);
}
