import { priceItemSchema, type Line } from '@vanbook/core/records/billing';
import { isTaxed } from '@vanbook/core/rules/money';
import { Fragment, memo, useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useBusiness';
import { useDesk } from '../../hooks/useDesk';
import { useMoney } from '../../hooks/useMoney';
import { useProjection } from '../../hooks/useProjection';
import { priceList } from '../../projections/billing/prices';
import { space } from '../../theme';
import { edit, newId } from '../../usecases/edit';
import { OptionSheet } from '../forms';
import {
  Button,
  Divider,
  OverflowMenu,
  Row,
  Section,
  Stack,
  Text,
  toast,
  type Action,
  type Option,
} from '../ui';
import { LineFields, LineHeadings } from './LineFields';
import { PackageChoices } from './PackageChoices';
import { packageContents, priceWords } from './priceWords';
import { isBlank, newLine, type LinesForm } from './typedLines';

const PACKAGES_UP_FRONT = 8;

interface LinesEditorProps {
  form: LinesForm;
  taxRatePct: string;
  /** Lists the packages above the lines for as long as those are blank. */
  offerPackages?: boolean;
  /** Beside the title, once there is a line. */
  action?: Action | false;
}

type Saved = Option<string> & { lines: Partial<Line>[] };

function Lines({
  form,
  taxRatePct,
  offerPackages,
  action,
}: LinesEditorProps): ReactElement {
  const { control } = form;
  const desk = useDesk();
  const money = useMoney();
  const isCrew = useMe().role === 'crew';
  const [picking, setPicking] = useState(false);
  const { prices = [], packages = [] } = useProjection(priceList) ?? {};
  const { fields, append, remove, replace, move } = useFieldArray({
    control,
    name: 'items',
  });
  const blank = useWatch({
    control,
    name: 'items',
    compute: lines => lines.every(isBlank),
  });
  const taxed = isTaxed(taxRatePct);

  const saved: Saved[] = [
    ...prices.map(price => ({
      value: price.id,
      label: price.description,
      detail: priceWords(price, money),
      icon: 'pricetag-outline' as const,
      lines: [price],
    })),
    ...packages.map(({ id, name, items }) => ({
      value: id,
      label: name,
      detail: packageContents(items),
      icon: 'cube-outline' as const,
      lines: items,
    })),
  ];

  function add(lines: readonly Partial<Line>[] = []): void {
    replace([
      ...form.getValues('items').filter(line => !isBlank(line)),
      ...lines.map(line => newLine(line)),
    ]);
  }

  async function saveToPriceList(index: number): Promise<void> {
    const line = form.getValues(`items.${index}`);
    const same = prices.find(
      price => price.description === line.description.trim(),
    );
    const { data } = priceItemSchema.safeParse({
      ...line,
      id: same?.id ?? newId(),
    });
    if (!data)
      throw new Error('Give the line a description and a price first.');
    await edit('priceItem.save', data);
    toast(same ? 'Price list updated' : 'Added to the price list');
  }

  const menuOf = (index: number): ReactElement => (
    <OverflowMenu
      label={`Line ${index + 1} actions`}
      items={[
        index > 0 && {
          icon: 'arrow-up',
          label: 'Move up',
          onPress: () => move(index, index - 1),
        },
        index < fields.length - 1 && {
          icon: 'arrow-down',
          label: 'Move down',
          onPress: () => move(index, index + 1),
        },
        !isCrew && {
          icon: 'pricetag-outline',
          label: 'Save to price list',
          onPress: () => saveToPriceList(index),
        },
        {
          icon: 'trash-outline',
          label: 'Remove line',
          danger: true,
          onPress: () => remove(index),
        },
      ]}
    />
  );

  return (
    <>
      {offerPackages && blank && packages.length > 0 && (
        <PackageChoices
          packages={packages.slice(0, PACKAGES_UP_FRONT)}
          taxRatePct={taxRatePct}
          onChoose={add}
        />
      )}
      <Section title="Lines" action={!blank && action}>
        <Stack gap="sm">
          {desk && fields.length > 0 && <LineHeadings taxed={taxed} />}
          {fields.map(({ id }, index) => (
            <Fragment key={id}>
              <LineFields
                form={form}
                index={index}
                taxed={taxed}
                menu={menuOf(index)}
              />
              {!desk && (
                <Divider style={index < fields.length - 1 && styles.between} />
              )}
            </Fragment>
          ))}
        </Stack>
        <Row wrap>
          <Button
            variant="secondary"
            icon="add"
            label="Add line"
            style={!desk && styles.wide}
            onPress={() =>
              append(newLine(), {
                focusName: `items.${fields.length}.description`,
              })
            }
          />
          {saved.length > 0 && (
            <Button
              variant="secondary"
              icon="pricetags-outline"
              label="Price list"
              style={!desk && styles.wide}
              onPress={() => setPicking(true)}
            />
          )}
          <Text variant="small" colour="muted">
            For a discount, put a minus before its price.
          </Text>
        </Row>
      </Section>
      {picking && (
        <OptionSheet
          title="Add from the price list"
          options={saved}
          onChoose={id => add(saved.find(({ value }) => value === id)?.lines)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** It follows its own values, so it is left alone when the rest of the form is drawn again. */
export const LinesEditor = memo(Lines);

const styles = StyleSheet.create({
  between: { marginBottom: space.sm },
  wide: { flexGrow: 1 },
});
