export type Subscriptions = object;
