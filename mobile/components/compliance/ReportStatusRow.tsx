import { REPORT_STATUSES, type Find } from '@furrow/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pickDirtyValues } from '../../hooks/pickDirtyValues';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useModalFlow } from '../../hooks/useModalFlow';
import { useAccount } from '../../hooks/useServices';
import { findReportSchema } from '../../validation/findReport';
import { ControlledTextField } from '../form/ControlledTextField';
import { FormSheet } from '../form/FormSheet';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingsRow } from '../ui/SettingsRow';

/** Shows and edits the status and reference of a find that has been reported. */
export function ReportStatusRow({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { reportStatus, reportReference } = find;

  return (
    <>
      {reportStatus && reportStatus !== 'to_report' && (
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t(`compliance.report.statuses.${reportStatus}`)}
          hint={reportReference ?? t('compliance.report.addReference')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <ReportSheet find={find} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function ReportSheet({ find, onClose }: { find: Find; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { findService } = useAccount();
  const { getModalProps, endFlow } = useModalFlow('report', onClose);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(findReportSchema),
    defaultValues: {
      reportStatus: find.reportStatus ?? 'to_report',
      reportReference: find.reportReference ?? '',
    },
  });
  const { dirtyFields, isDirty } = formState;
  const { field: statusField } = useController({ control, name: 'reportStatus' });
  const [saveReport, isSaving] = useAsyncAction('saveReport', () =>
    handleSubmit(async (values) => {
      await findService.updateFind(find.id, pickDirtyValues(values, dirtyFields));
      endFlow();
    })(),
  );

  return (
    <FormSheet
      {...getModalProps('report')}
      title={t('compliance.report.sheetTitle')}
      isDirty={isDirty}
      isSaving={isSaving}
      onSave={saveReport}
      onClose={() => endFlow()}
    >
      <SegmentedControl
        accessibilityLabel={t('compliance.report.status')}
        options={REPORT_STATUSES.map((value) => ({
          value,
          label: t(`compliance.report.statuses.${value}`),
        }))}
        value={statusField.value}
        onChange={statusField.onChange}
      />
      <ControlledTextField
        control={control}
        name="reportReference"
        label={t('compliance.report.reference')}
        detail={t('common.optional')}
        placeholder={t('compliance.report.referencePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
