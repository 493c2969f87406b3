import { FailingService } from '../../../services/api/generatedApi';

export const FAILING_SERVICE_TEXTS: Record<
  FailingService['service'],
  { title: string; advice: string }
> = {
  payments: {
    title: 'Payments are failing',
    advice:
      "Travellers may not be able to pay, and money that they have paid may not show yet. We keep checking each payment, so none is lost. Ask whoever runs your server to check the payment service's keys.",
  },
  refunds: {
    title: 'Refunds are failing',
    advice:
      "We can't send refunds or check on them, and keep trying. You can return one by hand from Refunds. Ask whoever runs your server to check the payment service's keys.",
  },
  pushes: {
    title: 'Notifications are failing',
    advice:
      'Travellers may miss reminders and trip updates, so call about anything urgent. Ask whoever runs your server to check the push settings.',
  },
};
