import moment from 'moment';

/** Formats an ISO date for a list row: `Today`, `8 Jan`, or `8 Jan 2025` after a year. */
export function formatListDate(isoDate: string): string {
  const date = moment(isoDate);
  if (date.isSame(moment(), 'day')) {
    return 'Today';
  }
  return date.format(
    moment().diff(date, 'years') === 0 ? 'D MMM' : 'D MMM YYYY',
  );
}
