import { DOCUMENT_KIND_LABELS } from '@rqa/domain/documents';
import { GOODS_LABELS, GOODS_TYPES } from '@rqa/domain/quotation-flow';
import type { LoadedVersion } from '@rqa/domain/schemas/common';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ActionNotice } from '@/components/shared/records/ActionNotice';
import { FormText } from '@/components/shared/records/FormText';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SideBySide } from '@/components/ui/SideBySide';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useIsHeld } from '@/hooks/actions/usePendingWrite';
import { useIsSuperAdmin } from '@/hooks/auth/useSession';
import { newEntryId, useDirectorySaving } from '@/hooks/directory/useDirectoryActions';
import { showToast } from '@/services/device/toasts';

import { FormChecks } from './FormChecks';
import { PartnerKeys } from './PartnerKeys';
import type { SiteKind, SiteValues } from './siteKinds';
import { useLeaveQuestion } from './useLeaveQuestion';

/** It has no id until it is first saved. */
type EditedSite = SiteValues & LoadedVersion & { id?: string };

export function SiteForm({
  kind,
  title,
  site,
}: {
  kind: SiteKind;
  title: string;
  site: EditedSite;
}): ReactElement {
  const { directory, resolver, blank } = kind;
  const id = site.id ?? newEntryId(directory);
  const fields = Object.fromEntries(Object.entries(site).filter(([name]) => name in blank)) as SiteValues;
  const form = useDraftForm('site', id, resolver, fields);
  const { control } = form;
  const held = useIsHeld(id);
  // Changes that may have been saved cannot be discarded. Their draft stays.
  const { question, leave } = useLeaveQuestion(form.edited && !held, form.discard);
  const action = useDirectorySaving(directory, site, {
    form,
    afterSaved() {
      showToast('success', `Saved ${kind.noun} ${form.getValues('code').trim().toUpperCase()}`);
      leave();
    },
  });
  const isSuperAdmin = useIsSuperAdmin();
  const save = form.handleSubmit((values) => action.submit(values));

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
      <RestoredNotice form={form} action={action} />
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
      {isSuperAdmin && site.id !== undefined && (
        <PartnerKeys noun={kind.noun} owner={{ type: directory, id, name: site.name }} />
      )}
      {question}
    </ScrollScreen>
  );
}
