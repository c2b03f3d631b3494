import { View } from 'react-native';
import { ROLE_NAMES, ROLES, type Role } from '@support/domain';
import { Icon, Row } from '../ui';

const DUTIES: Record<Role, string> = {
  agent: 'Answers customers, looks up products and orders, and sells at the POS.',
  manager: 'Also assigns conversations, and manages products, orders, leads, assistants and channels.',
  owner: 'Also manages members, features and credits.',
};

interface RoleChoiceProps {
  value: Role;
  onChange(role: Role): void;
  isDisabled?: boolean;
}

export function RoleChoice({ value, onChange, isDisabled }: RoleChoiceProps) {
  return (
    <View role="radiogroup" aria-label="Role">
      {ROLES.map((role) => (
        <Row
          key={role}
          role="radio"
          aria-checked={role === value}
          title={ROLE_NAMES[role]}
          detail={DUTIES[role]}
          detailLines={0}
          trailing={
            role === value ? <Icon name="radio-button-on" /> : <Icon name="radio-button-off" color="edge" />
          }
          isDisabled={isDisabled}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </View>
  );
}
