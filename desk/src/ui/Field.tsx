import { useId, type InputHTMLAttributes, type ReactElement, type ReactNode } from 'react';

interface FieldProps<Value extends string> {
  label: string;
  /** Follows the label for a screen reader, as in "Quantity, line 2". */
  of?: string;
  value: Value;
  onChange(value: Value): void;
  problem?: string | undefined;
}

interface ControlProps {
  id: string;
  value: string;
  onChange(event: { target: { value: string } }): void;
  'aria-label': string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

function Labelled<Value extends string>({
  label,
  of,
  value,
  onChange,
  problem,
  children,
}: FieldProps<Value> & { children(control: ControlProps): ReactNode }): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({
        id,
        value,
        onChange: ({ target }) => onChange(target.value as Value),
        'aria-label': of && `${label}, ${of}`,
        'aria-invalid': Boolean(problem),
        'aria-describedby': problem && `${id}-problem`,
      })}
      {problem && (
        <p className="problem" id={`${id}-problem`}>
          {problem}
        </p>
      )}
    </div>
  );
}

export function Input({
  type,
  inputMode,
  ...field
}: FieldProps<string> & Pick<InputHTMLAttributes<unknown>, 'type' | 'inputMode'>): ReactElement {
  return (
    <Labelled {...field}>
      {(control) => <input type={type} inputMode={inputMode} autoComplete="off" {...control} />}
    </Labelled>
  );
}

export function TextArea(field: FieldProps<string>): ReactElement {
  return <Labelled {...field}>{(control) => <textarea rows={2} {...control} />}</Labelled>;
}

export function Choice<Value extends string>({
  options,
  labelOf,
  ...field
}: FieldProps<Value> & { options: readonly Value[]; labelOf(value: Value): string }): ReactElement {
  return (
    <Labelled {...field}>
      {(control) => (
        <select {...control}>
          {options.map((option) => (
            <option key={option} value={option}>
              {labelOf(option)}
            </option>
          ))}
        </select>
      )}
    </Labelled>
  );
}
