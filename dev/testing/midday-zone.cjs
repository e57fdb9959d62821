// Puts the tests in a time zone where it is midday, so that "today" cannot change under them.
const hoursWestOfUtc = new Date().getUTCHours() - 12;

process.env.TZ ??= `Etc/GMT${hoursWestOfUtc < 0 ? '' : '+'}${hoursWestOfUtc}`;
