import type { SurveyItem } from '@vanbook/core/records/site';
import { editTogether } from '../edit';

/** Changes an item's count and, unless that leaves none, its volume and marks. */
export const countItem = (
  item: Pick<SurveyItem, 'jobId' | 'room' | 'name' | 'litres'>,
  by: number,
  changed: Partial<Pick<SurveyItem, 'litres' | 'fragile' | 'dismantle'>>,
): Promise<void> =>
  editTogether(async (run, records) => {
    const { surveyItemId: id } = await run('surveyItem.count', { ...item, by });
    const hasChanges = Object.values(changed).some(
      value => value !== undefined,
    );
    if (hasChanges && (await records.get('surveyItems', id)))
      await run('surveyItem.update', { ...changed, id });
  });
