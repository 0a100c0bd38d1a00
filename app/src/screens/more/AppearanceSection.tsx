import type { ReactElement } from 'react';
import {
  Section,
  Segmented,
  toastError,
  type Option,
} from '../../components/ui';
import {
  chooseAppearance,
  useAppearance,
  type Appearance,
} from '../../theme/appearance';

const OPTIONS: Option<Appearance>[] = [
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
];

export function AppearanceSection(): ReactElement {
  const { appearance = 'system' } = useAppearance();
  return (
    <Section title="Appearance">
      <Segmented
        label="Theme"
        options={OPTIONS}
        value={appearance}
        onChange={chosen => chooseAppearance(chosen).catch(toastError)}
      />
    </Section>
  );
}
