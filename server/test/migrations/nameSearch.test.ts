import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { startMigratedServer } from './databaseAt0018.ts';

const ACCENTED_NAMES_SQL = `
  UPDATE public.users SET name = 'Zoë Müller'
  WHERE id = (SELECT id FROM public.users ORDER BY id LIMIT 1);
  UPDATE public.bookings SET traveller_names[1] = 'Zoë Müller'
  WHERE id = (SELECT id FROM public.bookings ORDER BY id LIMIT 1)`;

test.each(['/staff/bookings', '/staff/travellers'])(
  '%s finds a stored name without its accents',
  async (path) => {
    const server = await startMigratedServer(ACCENTED_NAMES_SQL);
    const staff = await server.signInStaff();

    const { items } = await readBody(
      staff.get(path).query({ search: 'muller' }),
    );

    expect(items).toHaveLength(1);
  },
);
