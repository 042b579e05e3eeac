/** A closed page can be woken only by a push from a server, so a browser has no reminders. */
export const deviceNotifications = { isAvailable: false };
