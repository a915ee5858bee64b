export const SubscriptionSettings = () => null;
