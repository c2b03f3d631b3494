import { SwitchRow } from '../ui';

interface LinkSwitchesProps {
  options: { id: string; title: string; detail?: string }[];
  linkedIds: string[];
  onChange(linkedIds: string[]): void;
}

/** A switch for each record that can be linked. Ids that are no longer among the options drop out with a change. */
export function LinkSwitches({ options, linkedIds, onChange }: LinkSwitchesProps) {
  function handleChange(changedId: string, isOn: boolean): void {
    onChange(options.map(({ id }) => id).filter((id) => (id === changedId ? isOn : linkedIds.includes(id))));
  }
  return options.map(({ id, ...row }) => (
    <SwitchRow key={id} {...row} isOn={linkedIds.includes(id)} onChange={(isOn) => handleChange(id, isOn)} />
  ));
}
