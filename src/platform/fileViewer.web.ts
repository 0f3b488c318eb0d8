// A download, never a new tab: a page opened from a blob could read everything the app has stored.
export { shareFile as openInAnotherApp } from "./sharing.web";
