import { ALERT_LABELS, ALERT_SWITCHES } from '@rqa/domain/alerts';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { RowsCard } from '@/components/ui/RowsCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { ALERT_LOOKS } from '@/constants/alertLooks';
import { useAppDispatch, useAppSelector } from '@/hooks/device/useAppStore';
import { alertsSwitched } from '@/store/silenced';

import { PermissionHint } from './PermissionHint';

export function AlertSettings(): ReactElement {
  const silenced = useAppSelector((state) => state.silenced);
  const dispatch = useAppDispatch();
  return (
    <>
      <SectionHeading title="Alerts" />
      <PermissionHint />
      <RowsCard>
        {ALERT_SWITCHES.map((category) => (
          <ToggleRow
            key={category}
            {...ALERT_LOOKS[category]}
            label={ALERT_LABELS[category]}
            value={!silenced[category]}
            onChange={(on) => dispatch(alertsSwitched({ category, on }))}
          />
        ))}
      </RowsCard>
      <AppText variant="meta" tone="muted">
        Alerts come only while the app is open. Silenced or not, notifications stay in the inbox, and messages
        in Chats.
      </AppText>
    </>
  );
}
