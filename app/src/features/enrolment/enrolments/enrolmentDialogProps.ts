import type { ChildEnrolment } from '@attendance/contract';

export interface EnrolmentDialogProps {
  enrolment: ChildEnrolment;
  onClose: () => void;
}
