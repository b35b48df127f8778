import type { ReactElement, ReactNode } from 'react';
import type { PreviewServices } from '../createPreviewServices';

export interface CardProps {
  services: PreviewServices;
}

export function Card({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  return (
    <div className="row">
      <span>{label}</span>
      <div className="segments" role="group" aria-label={label}>
        {options.map((option) => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {option}
          </button>
        ))}
      </div>
    </div>
  );
}

interface ListProps {
  emptyText: string;
  entries: { title: string; detail: string; action?: ReactNode }[];
}

export function List({ emptyText, entries }: ListProps): ReactElement {
  if (entries.length === 0) return <p>{emptyText}</p>;
  return (
    <ul>
      {entries.map(({ title, detail, action }, index) => (
        <li key={index} className="row">
          <div>
            <strong>{title}</strong>
            <p>{detail}</p>
          </div>
          {action}
        </li>
      ))}
    </ul>
  );
}
