import { DOCUMENT_KIND_LABELS } from '@rqa/domain/documents';
import { GOODS_LABELS, GOODS_TYPES } from '@rqa/domain/quotation-flow';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ActionNotice } from '@/components/shared/records/ActionNotice';
import { FormText } from '@/components/shared/records/FormText';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SideBySide } from '@/components/ui/SideBySide';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useIsSuperAdmin } from '@/hooks/auth/useSession';
import { showToast } from '@/services/device/toasts';

import { FormChecks } from './FormChecks';
import { PartnerKeys } from './PartnerKeys';
import type { SiteKind } from './siteKinds';
import { useLeaveQuestion } from './useLeaveQuestion';
import { useSiteForm, type EditedSite } from './useSiteForm';

export function SiteForm({
  kind,
  title,
  site,
}: {
  kind: SiteKind;
  title: string;
  site: EditedSite;
}): ReactElement {
  const { form, action, edited } = useSiteForm(kind, site);
  const { control } = form;
  const { question, leave } = useLeaveQuestion(edited);
  const isSuperAdmin = useIsSuperAdmin();

  const save = form.handleSubmit((values) =>
    action.submit(values, ({ code }) => {
      showToast('success', `Saved ${kind.noun} ${code}`);
      leave();
    }),
  );

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        <>
          <ActionNotice action={action} />
          <Button
            label={`Save ${kind.noun}`}
            busy={action.busy}
            disabled={action.disabled}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Card>
        <FormText control={control} name="name" label="Name" autoCapitalize="words" />
        <SideBySide minWidth={120}>
          <FormText
            control={control}
            name="code"
            label="Code"
            hint="2 to 10 characters"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormText control={control} name="city" label="City" hint={kind.cityHint} autoCapitalize="words" />
        </SideBySide>
        {kind.directory === 'units' && (
          <FormChecks
            control={control}
            name="capabilities"
            label="Order types it can handle"
            labels={GOODS_LABELS}
          />
        )}
      </Card>
      <Card variant="rows">
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <ToggleRow
              label="Active"
              detail={kind.whenInactive}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {kind.directory === 'stores' && (
        <>
          <SectionHeading title="Required documents" />
          <Card>
            <AppText tone="muted">Each must be verified before an order is confirmed.</AppText>
            {GOODS_TYPES.map((type) => (
              <FormChecks
                key={type}
                control={control}
                name={`requiredDocuments.${type}`}
                label={GOODS_LABELS[type]}
                labels={DOCUMENT_KIND_LABELS}
              />
            ))}
          </Card>
        </>
      )}
      {isSuperAdmin && site.id !== undefined && <PartnerKeys kind={kind} siteId={site.id} />}
      {question}
    </ScrollScreen>
  );
}
