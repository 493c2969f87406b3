import type { ServerModule } from '../../serverModule.ts';
import { refreshWeather } from './refreshWeather.ts';
import { weatherRoutes } from './routes.ts';

export const weatherModule: ServerModule = {
  routes: weatherRoutes,
  scheduledTasks: [{ run: refreshWeather, intervalSeconds: 60 }],
};
