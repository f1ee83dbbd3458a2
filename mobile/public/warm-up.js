// A page's first date format loads the time zone data, which is slow. Here it overlaps the app's download.
new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
}).format();
(0).toLocaleString();
