/** What a tap opens. */
export type NotificationTarget = { conversationId?: string; eventId?: string; inbox?: true };

export type LocalNotification = { title: string; body: string; target: NotificationTarget };

export type Reminder = LocalNotification & { at: Date };
