/* global document, window */

const payButton = document.getElementById('pay-button');
const cancelLink = document.getElementById('cancel-link');

function openCheckout() {
  const checkout = new window.Razorpay({
    ...JSON.parse(document.getElementById('checkout').dataset.options),
    modal: { ondismiss: () => window.location.replace(cancelLink.href) },
  });
  payButton.addEventListener('click', () => checkout.open());
  checkout.open();
}

function showLoadError() {
  document.getElementById('load-error').hidden = false;
  payButton.textContent = payButton.dataset.retryLabel;
  payButton.addEventListener('click', () => window.location.reload());
}

if (window.Razorpay) {
  openCheckout();
} else {
  showLoadError();
}
