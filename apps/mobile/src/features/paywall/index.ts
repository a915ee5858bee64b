export { LockedFeature } from './locked-feature';
export { openPaywall } from './paywall-navigation';
export { SubscriptionSettings } from './subscription-settings';
export { UpgradeButton } from './upgrade-button';
