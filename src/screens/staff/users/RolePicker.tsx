import { useTranslation } from 'react-i18next';

import type { StaffRole } from '../../../api/staffAccounts';
import { ListGroup, RadioRow, Section } from '../../../components/common';
import { roleIcons } from '../../../components/staff/AccountCard';

const roles: StaffRole[] = ['editor', 'admin'];

interface RolePickerProps {
  value: StaffRole;
  onChange: (role: StaffRole) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps) {
  const { t } = useTranslation();

  return (
    <Section title={t('staffAccounts.role')}>
      <ListGroup role="radiogroup" aria-label={t('staffAccounts.role')}>
        {roles.map(role => (
          <RadioRow
            key={role}
            icon={roleIcons[role]}
            title={t(`staffAccounts.roles.${role}.name`)}
            subtitle={t(`staffAccounts.roles.${role}.description`)}
            isSelected={role === value}
            onSelect={() => role !== value && onChange(role)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
