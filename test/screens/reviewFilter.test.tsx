import { screen } from '@testing-library/react-native';
import { buildBooking } from '../support/builders';
import { rejectRequest } from '../support/fakeApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';

test('shows a rejected word at the review and keeps the text', async () => {
  const message = "We can't publish “shit”. Please reword your review.";
  await renderApp({
    route: { name: 'ReviewEditor', params: { bookingId: 'booking-1' } },
    routes: {
      'GET /bookings/booking-1/review': { canReview: true, review: null },
      'GET /bookings/booking-1': buildBooking({ status: 'completed' }),
      'POST /bookings/booking-1/review': rejectRequest(400, {
        code: 'invalid_input',
        message,
        fieldErrors: { text: message },
      }),
    },
  });
  await pressControl('2 stars', 'radio');
  await enterText('Your review', 'The rooms were shit.');

  await pressControl('Post review');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('The rooms were shit.')).toBeOnTheScreen();
});
