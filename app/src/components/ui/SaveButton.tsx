import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SaveButtonProps extends Omit<ButtonProps, 'label'> {
  label?: string;
  /** Why the last try failed, when no one field is at fault. */
  problem: string | null;
}

export function SaveButton({ label = 'Save', problem, ...button }: SaveButtonProps) {
  return (
    <>
      {problem && <Notice tone="rust" text={problem} />}
      <Button label={label} {...button} />
    </>
  );
}
