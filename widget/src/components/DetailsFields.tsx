import type { VisitorDetails } from '../api';
import type { Problem } from '../hooks/useDraft';

const FIELDS = [
  { name: 'name', label: 'Name', type: 'text' },
  { name: 'email', label: 'E-mail', type: 'email' },
] as const;

interface DetailsFieldsProps {
  details: VisitorDetails;
  problem: Problem | undefined;
  onChange(change: VisitorDetails): void;
}

export function DetailsFields({ details, problem, onChange }: DetailsFieldsProps) {
  return (
    <div className="welcome">
      <h2>How can we help?</h2>
      <p className="hint">Write to us below. Our reply will be here, also if you come back later.</p>
      {FIELDS.map(({ name, label, type }) => (
        <div key={name} className="field">
          <label htmlFor={name}>
            {label} <span className="hint">(optional)</span>
          </label>
          <input
            id={name}
            type={type}
            autoComplete={name}
            value={details[name] ?? ''}
            aria-invalid={problem?.field === name}
            aria-describedby={`${name}-problem`}
            onInput={({ currentTarget }) => onChange({ [name]: currentTarget.value })}
          />
          <p id={`${name}-problem`} className="problem" role="alert">
            {problem?.field === name && problem.message}
          </p>
        </div>
      ))}
    </div>
  );
}
