// The first date format in a process loads the time zone data, which is slow. The page has a worker run this same
// file, so that it happens on another thread while the app starts.
if (self.document) {
  new Worker(document.currentScript.src);
} else {
  new Intl.DateTimeFormat('en-US', {
    timeZone: 'UTC',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).format();
  (0).toLocaleString();
  self.close();
}
