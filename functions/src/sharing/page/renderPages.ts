import {
  formatDate,
  formatDateAndTime,
  formatTime,
  formatTimeFromDate,
  formatTimeZoneCity,
  type ScheduledItem,
  type TimeFormat,
} from '@cuelight/domain';
import { heroColors } from '@cuelight/theme';
import escapeHtml from 'escape-html';
import type { AppListing } from '../SharingServices';
import { PAGE_STYLES } from './pageStyles';

const LOGO = `<svg width="24" height="24" viewBox="0 0 40 40" aria-hidden="true"><rect width="40" height="40" rx="11" fill="${heroColors.primary}"/><path d="M27.1 12.9a10 10 0 1 0 0 14.2" fill="none" stroke="${heroColors.onPrimary}" stroke-width="3.6" stroke-linecap="round"/><circle cx="20" cy="20" r="3.8" fill="${heroColors.text}"/></svg>`;

export interface RunSheetPage {
  title: string;
  token: string;
  scheduledItems: readonly ScheduledItem[];
  timeFormat: TimeFormat;
  now: number;
  appListing: AppListing;
}

function renderDocument(title: string, headerHtml: string, contentHtml = ''): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${escapeHtml(title)} · Cuelight</title>
<link rel="icon" href="data:,">
<style>${PAGE_STYLES}</style>
</head>
<body>
<header><p class="brand">${LOGO}Cuelight run sheet</p><h1 dir="auto">${escapeHtml(title)}</h1>${headerHtml}</header>
${contentHtml}
</body>
</html>`;
}

function renderTimes({ start, end, date }: ScheduledItem, timeFormat: TimeFormat): string {
  if (start === null) return '<small>No time yet</small>';
  if (end === null) return formatTime(start, timeFormat);
  return `${formatTime(start, timeFormat)}<small>to ${formatTimeFromDate(end, date, timeFormat)}</small>`;
}

function renderItem(scheduledItem: ScheduledItem, timeFormat: TimeFormat): string {
  const { title, location } = scheduledItem.item;
  const locationHtml = location ? `<small>${escapeHtml(location)}</small>` : '';
  return `<li><div class="time">${renderTimes(scheduledItem, timeFormat)}</div><div dir="auto"><strong>${escapeHtml(title)}</strong>${locationHtml}</div></li>`;
}

function renderDays({ scheduledItems, timeFormat }: RunSheetPage): string {
  if (scheduledItems.length === 0) return '<p class="empty">Nothing is on the run sheet yet.</p>';
  const dates = [...new Set(scheduledItems.map(({ date }) => date))].sort();
  const days = dates.map((date) => {
    const items = scheduledItems
      .filter((scheduledItem) => scheduledItem.date === date)
      .map((scheduledItem) => renderItem(scheduledItem, timeFormat));
    return `<h2>${formatDate(date, 'long')}</h2><ol>${items.join('\n')}</ol>`;
  });
  return days.join('\n');
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }: AppListing): string {
  const links = [
    appStoreUrl && `<a href="${escapeHtml(appStoreUrl)}">App Store</a>`,
    playStoreUrl && `<a href="${escapeHtml(playStoreUrl)}">Google Play</a>`,
  ].join('');
  const message = 'No app yet? It’s free for crew. Install it, then open this link again.';
  return links && `<p class="install">${message}<br>${links}</p>`;
}

export function renderRunSheetPage(page: RunSheetPage): string {
  const city = escapeHtml(formatTimeZoneCity(page.timeFormat.timeZone));
  const renderedAt = formatDateAndTime(page.now, page.timeFormat);
  return renderDocument(
    page.title,
    `<p>All times are ${city} time.</p><a class="open" href="cuelight://join/${escapeHtml(page.token)}">Open in Cuelight</a>${renderStoreLinks(page.appListing)}`,
    `<main>${renderDays(page)}</main>
<footer><p>Times as of ${renderedAt}. <span class="screen-only">Reload for changes.</span></p></footer>`,
  );
}

export function renderMessagePage(title: string, message: string): string {
  return renderDocument(title, `<p>${escapeHtml(message)}</p>`);
}
