import { ICONS } from '../icons';

type IconName = keyof typeof ICONS;

export function Icon({ name }: { name: IconName }) {
  return (
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICONS[name]} />
    </svg>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onClick(): void;
}

export function IconButton({ icon, label, isDisabled, onClick }: IconButtonProps) {
  return (
    <button
      type="button"
      className={`round ${icon}`}
      aria-label={label}
      disabled={isDisabled}
      onClick={onClick}
    >
      <Icon name={icon} />
    </button>
  );
}
