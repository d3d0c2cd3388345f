import type { ConsultationRequest } from '@villa/domain/api/consultations';
import type { ReportFields } from '@villa/domain/api/reports';

export const CONSULTATION: Omit<ConsultationRequest, 'listingId'> = {
  name: '시험',
  phone: '01012345678',
  preferredTime: 'evenings',
  message: 'Is it still free?',
};

export const REPORT: ReportFields = {
  reason: 'wrong_price',
  detail: 'The deposit is higher.',
};
