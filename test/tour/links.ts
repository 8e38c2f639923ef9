import { readdirSync, readFileSync } from 'node:fs';
import type { CastName } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import { TOUR } from '.';
import type { TourLink, TourStop } from './stop';

const TABS = { HomeTab: '', CalendarTab: 'kalender', MainTab: 'utama', InboxTab: 'pesan', ProfileTab: 'profil' };
const ONE_OF_EACH_ROLE: CastName[] = ['staff', 'teacher', 'parent', 'student'];

/** Read as text, since the route tables import screens, which Node cannot load. */
function routePaths(): Record<string, string | undefined> {
  const tables = readdirSync('src/screens', { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('routes.ts'),
  );
  const source = tables.map((file) => readFileSync(`src/screens/${file}`, 'utf8')).join('\n');
  return Object.fromEntries([...source.matchAll(/(\w+): \{\s*path: '([^']+)'/g)].map(([, name, path]) => [name, path]));
}

function fillIn(pattern: string, params: object): string {
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value !== undefined));
  const path = pattern.replace(/\/:(\w+)\??/g, (_match, name: string) => {
    const value = query.get(name);
    query.delete(name);
    return value === null ? '' : `/${encodeURIComponent(value)}`;
  });
  return query.size > 0 ? `${path}?${query}` : path;
}

/** A link to every screen of a seeded school, for each role that sees it. */
export async function tourLinks(school: School): Promise<TourLink[]> {
  const links: TourLink[] = ONE_OF_EACH_ROLE.flatMap((who) =>
    Object.entries(TABS).map(([name, path]) => ({ name, who, path })),
  );
  for (const [name, pattern = ''] of Object.entries(routePaths())) {
    const stop = (TOUR as Record<string, TourStop>)[name];
    if (!stop) throw new Error(`The screen ${name} is missing from test/tour.`);
    const params = await stop.params?.(school);
    const path = fillIn(pattern, params ?? {});
    links.push(...stop.as.map((who) => ({ name, who, path, params })));
  }
  const missed = Object.keys(TOUR).filter((name) => !links.some((link) => link.name === name));
  if (missed.length > 0) throw new Error(`No link was found for ${missed.join(', ')}.`);
  return links;
}
