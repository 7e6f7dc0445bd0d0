import { press } from './actions';
import { renderApp } from './renderApp';

/** Renders the app with `collections`, and opens the schedule. */
export async function openTraining(collections = {}, profile = {}) {
  const app = await renderApp({ data: collections, profile });
  await press('home-tile-training');
  return app;
}
