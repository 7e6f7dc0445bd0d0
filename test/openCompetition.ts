import { press } from './actions';
import { renderApp } from './renderApp';

/** Renders the app on the screen of `competition`. `readCompetition` returns its stored value. */
export async function openCompetition(competition, otherCompetitions = []) {
  const app = await renderApp({ data: { competitions: [competition, ...otherCompetitions] } });
  await press('home-tile-calculators', 'open-competitions', `competition-row-${competition.id}`);
  return { ...app, readCompetition: () => app.readStored('competitions')[0] };
}
