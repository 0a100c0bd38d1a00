import { packageSchema, type Package } from '@vanbook/core/records/billing';
import type { ReactElement } from 'react';
import { LinesEditor } from '../../components/billing/LinesEditor';
import { RunningTotals } from '../../components/billing/Totals';
import {
  linesFormOf,
  newLine,
  typedLinesSchema,
} from '../../components/billing/typedLines';
import { FormPage, TextField, useAppForm } from '../../components/forms';
import { NotHere } from '../../components/states/NotHere';
import { OverflowMenu, toast } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { priceList } from '../../projections/billing/prices';
import { edit, newId } from '../../usecases/edit';

const schema = packageSchema
  .pick({ name: true })
  .extend({ items: typedLinesSchema });

function PackageForm({ saved }: { saved?: Package }): ReactElement {
  const navigation = useAppNavigation();
  const { taxRatePct } = useBusiness();
  const form = useAppForm({
    schema,
    draft: `package ${saved?.id ?? ''}`,
    defaults: {
      name: saved?.name ?? '',
      items: saved?.items.map(line => newLine(line)) ?? [newLine()],
    },
    async onSubmit(values) {
      await edit('package.save', { ...values, id: saved?.id ?? newId() });
      toast('Package saved');
      navigation.popTo('PriceList');
    },
  });

  async function remove(gone: Package): Promise<void> {
    form.reset();
    await edit('package.delete', { id: gone.id });
    toast('Package deleted', {
      action: { label: 'Undo', onPress: () => edit('package.save', gone) },
    });
    navigation.popTo('PriceList');
  }

  return (
    <FormPage
      form={form}
      width="detail"
      title={saved ? 'Edit package' : 'New package'}
      submitLabel="Save package"
      actions={
        <OverflowMenu
          items={[
            saved && {
              icon: 'trash-outline',
              label: 'Delete package',
              danger: true,
              onPress: () => remove(saved),
            },
          ]}
        />
      }
      footer={
        <RunningTotals form={linesFormOf(form)} taxRatePct={taxRatePct} />
      }
    >
      <TextField form={form} name="name" label="Package name" />
      <LinesEditor form={linesFormOf(form)} taxRatePct={taxRatePct} />
    </FormPage>
  );
}

export function PackageScreen({ route }: ScreenProps<'Package'>): ReactElement {
  const list = useProjection(priceList);
  const packageId = route.params?.packageId;
  if (!packageId) return <PackageForm />;
  const saved = list?.packages.find(({ id }) => id === packageId);
  return saved ? (
    <PackageForm key={saved.id} saved={saved} />
  ) : (
    <NotHere noun="package" found={list && null} />
  );
}
