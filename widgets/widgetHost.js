/**
 * The home screen, or null where there is none, as in a browser.
 *
 * - `dayCount`: how many dates, from today, the host takes views for.
 * - `readEvents()`: resolves to the queued tick events; see store/externalTicks/.
 * - `publishViews(views, processedIds)`: redraws, and dequeues only the events in `processedIds`.
 */
export const widgetHost = null;
