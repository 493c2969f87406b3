import { RecordedMethod } from '../../services/api/generatedApi';
import { getMethodLabel } from '../booking/paymentLabels';

const RECORDED_METHODS: RecordedMethod[] = [
  'cash',
  'bank_transfer',
  'direct_upi',
];
export const RECORDED_METHOD_OPTIONS = RECORDED_METHODS.map((value) => ({
  value,
  label: getMethodLabel(value),
}));
