import { ADMIN_ROLE_LABELS, ADMIN_ROLES, type AdminRole } from '@rqa/domain/roles';
import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { RadioRows } from '@/components/ui/RadioRows';

const POWERS: Record<AdminRole, string> = {
  admin: 'Handles quotations, orders, stores and units',
  super_admin: 'Also manages staff and keys',
};
const OPTIONS = ADMIN_ROLES.map((value) => ({
  value,
  label: ADMIN_ROLE_LABELS[value],
  detail: POWERS[value],
}));

export function RoleChoice(props: { value: AdminRole; onChange: (role: AdminRole) => void }): ReactElement {
  return (
    <Field label="Role">
      <RadioRows label="Role" options={OPTIONS} {...props} />
    </Field>
  );
}
