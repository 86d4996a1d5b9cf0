const { version } = require("../package.json");

module.exports = {
  name: "Event Meetup",
  slug: "event-meetup-dating",
  scheme: "eventmeetup",
  version,
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { output: "single" },
  experiments: process.env.WEB_BASE_URL ? { baseUrl: process.env.WEB_BASE_URL } : {},
};
