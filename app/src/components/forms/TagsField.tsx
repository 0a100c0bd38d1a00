import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, IconButton, Input, Row } from '../ui';
import { Field, useField, type FieldProps } from './Field';

const MOST_SUGGESTED = 6;

const has = (tags: readonly string[], tag: string): boolean =>
  tags.some(held => held.toLowerCase() === tag.toLowerCase());

const adding = (tags: string[], tag: string): string[] =>
  tag.trim() && !has(tags, tag.trim()) ? [...tags, tag.trim()] : tags;

/** Holds a list of words. A tag that is still being typed is already in it, so saving never drops one. */
export function TagsField<In extends FieldValues, Out>({
  form,
  name,
  suggestions = [],
  ...field
}: FieldProps<In, Out> & { suggestions?: readonly string[] }): ReactElement {
  const { value, onChange, error } = useField<string[] | undefined, In, Out>(
    form,
    name,
  );
  const [typing, setTyping] = useState<{ text: string; settled: string[] }>();
  const tags = typing?.settled ?? value ?? [];
  const text = typing?.text ?? '';
  const offered = suggestions
    .filter(
      tag =>
        !has(tags, tag) &&
        tag.toLowerCase().includes(text.trim().toLowerCase()),
    )
    .slice(0, MOST_SUGGESTED);

  function update(settled: string[], rest = ''): void {
    setTyping(rest ? { text: rest, settled } : undefined);
    onChange(adding(settled, rest));
  }

  function type(typed: string): void {
    const parts = typed.split(',');
    const rest = parts.pop();
    update(parts.reduce(adding, tags), rest?.trimStart());
  }

  const settle = (): void => update(adding(tags, text));

  return (
    <Field {...field} error={error}>
      <Input
        label={field.label}
        placeholder="Type a tag"
        autoCapitalize="none"
        autoComplete="off"
        blurOnSubmit={false}
        value={text}
        invalid={!!error}
        onChangeText={type}
        onSubmitEditing={settle}
        trailing={
          !!text && (
            <IconButton
              icon="add-circle"
              label="Add tag"
              colour="action"
              onPress={settle}
            />
          )
        }
      />
      {tags.length + offered.length > 0 && (
        <Row wrap>
          {tags.map(tag => (
            <Chip
              selected
              key={tag}
              label={tag}
              trailingIcon="close"
              onPress={() =>
                update(
                  tags.filter(held => held !== tag),
                  text,
                )
              }
            />
          ))}
          {offered.map(tag => (
            <Chip
              selected={false}
              key={tag}
              label={tag}
              icon="add"
              onPress={() => update([...tags, tag])}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
