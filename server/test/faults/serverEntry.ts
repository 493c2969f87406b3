// The entry point that `spawnServerProcess` runs in a child process.
import { createDevContext } from '../../dev/devContext.ts';
import { parseConfig } from '../../src/config.ts';
import { createServer } from '../../src/createServer.ts';
import { createRazorpayGateway } from '../../src/integrations/payments/razorpay/razorpayGateway.ts';

const { CLOCK_TIME, RAZORPAY_SETTINGS, BACKGROUND_WORK } = process.env;
const server = createServer({
  ...createDevContext(parseConfig(process.env), {
    now: () => new Date(CLOCK_TIME),
  }),
  ...(RAZORPAY_SETTINGS && {
    paymentGateway: createRazorpayGateway(JSON.parse(RAZORPAY_SETTINGS)),
  }),
});
const port = await server.listen();
if (BACKGROUND_WORK === 'true') await server.startBackgroundWork();
console.log(`Server started at http://127.0.0.1:${port}`);
