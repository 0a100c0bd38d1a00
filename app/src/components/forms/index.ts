export { ChipsField, optionsOf, Select, SelectField } from './ChoiceFields';
export { ClockField } from './ClockField';
export { DayField, DayPicker } from './DayField';
export { Field, useField } from './Field';
export { FormPage, FormSheet, SubmitButton, useLeaveGuard } from './FormFrames';
export { MonthGrid } from './MonthGrid';
export { AmountField, DecimalField, WholeNumberField } from './NumberFields';
export { OptionSheet } from './OptionSheet';
export { TagsField } from './TagsField';
export {
  EmailField,
  MultilineField,
  PhoneField,
  TextField,
} from './TextFields';
export { CheckboxField, Switch, SwitchField } from './ToggleFields';
export { useAppForm, type AppForm, type FormOf } from './useAppForm';
