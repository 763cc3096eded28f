import { calculateDiscountedPrice, enrolmentTermsInput, isValidDate } from '@attendance/contract';
import type { DiscountInput, EnrolmentTerms } from '@attendance/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSchoolTime } from '../../../session/useSchoolTime';
import { DateField } from '../../../ui/form/DateField';
import { FormDialog } from '../../../ui/form/FormDialog';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/state/QueryView';
import { useEnrolmentMessages } from '../messages';
import { FirstChargeFields } from './FirstChargeFields';

interface EnrolmentTermsDialogProps {
  title: string;
  submitLabel: string;
  applicant: DiscountInput & { childId: string | null; groupId: string };
  /** The number of children before the applicant on the waiting list. */
  aheadCount: number;
  freeCount: number;
  onSubmit: (terms: EnrolmentTerms) => Promise<void>;
  onClose: () => void;
  /** Shown above the terms. */
  children?: ReactNode;
  /** Shown under the terms. */
  otherActions?: ReactNode;
}

/** Confirms a new enrolment with its start date and first charge. */
export function EnrolmentTermsDialog({
  applicant,
  aheadCount,
  freeCount,
  onSubmit,
  children,
  otherActions,
  ...dialogProps
}: EnrolmentTermsDialogProps): ReactElement {
  const t = useEnrolmentMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();
  const today = useSchoolTime().date;
  const [isDateShown, setIsDateShown] = useState(false);
  const form = useSchemaForm({
    schema: enrolmentTermsInput,
    defaultValues: { firstDate: null, month: null, amount: null },
    onSubmit: async (terms) => {
      await onSubmit(terms);
      dialogProps.onClose();
    },
  });
  const typedDate = useWatch({ control: form.control, name: 'firstDate' }) ?? '';
  const firstDate = isValidDate(typedDate) && typedDate >= today ? typedDate : null;
  const { childId, groupId } = applicant;
  const query = useApiQuery(
    'previewFirstCharge',
    { childId, groupId, firstDate },
    { keepsPreviousData: true },
  );

  return (
    <FormDialog {...dialogProps} form={form}>
      {aheadCount >= freeCount && <Notice tone="warning" title={t('childrenAhead', { count: aheadCount })} />}
      {children}
      {isDateShown && <DateField form={form} name="firstDate" label={t('firstDate')} />}
      <QueryView query={query}>
        {(preview) => (
          <>
            <Notice
              icon={CalendarDays}
              title={
                preview.firstClassDate
                  ? t('firstClass', { date: formatDate(preview.firstClassDate, 'weekdayShort') })
                  : t('noClassesPlanned')
              }
              action={
                isDateShown ? undefined : { label: common('change'), onPress: () => setIsDateShown(true) }
              }
            />
            {preview.monthlyPrice > 0 && (
              <FirstChargeFields
                form={form}
                preview={preview}
                price={calculateDiscountedPrice(preview.monthlyPrice, applicant)}
              />
            )}
          </>
        )}
      </QueryView>
      {otherActions}
    </FormDialog>
  );
}
