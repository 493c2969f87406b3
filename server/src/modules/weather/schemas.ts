import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { WEATHER_SYMBOLS } from '../../integrations/weather/weatherProvider.ts';

const weatherSymbolSchema = z
  .enum(WEATHER_SYMBOLS)
  .meta({ id: 'WeatherSymbol' });

const townWeatherSchema = z
  .object({
    destinationId: z.string(),
    name: z.string(),
    tempC: z.number().nullable(),
    symbol: weatherSymbolSchema.nullable(),
    fetchedAt: z.date().nullable(),
  })
  .meta({ id: 'TownWeather' });

export type TownWeather = z.output<typeof townWeatherSchema>;

const weatherCreditSchema = z
  .object({
    text: z.string(),
    url: z.string(),
    licenceName: z.string(),
    licenceUrl: z.string(),
  })
  .meta({
    id: 'WeatherCredit',
    description: 'To be shown beside the weather, with both links.',
  });

export const weatherReportSchema = createPageSchema(townWeatherSchema)
  .extend({ credit: weatherCreditSchema.nullable() })
  .meta({ id: 'WeatherReport' });
