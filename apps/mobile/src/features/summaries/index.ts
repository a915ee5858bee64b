export const SummariesLink = () => null;
