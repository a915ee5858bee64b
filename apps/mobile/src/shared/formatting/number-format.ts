const numberFormatter = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

/** Rounds half up to one decimal place. */
export function formatMoodScore(meanScore: number): string {
  return (Math.round(meanScore * 10) / 10).toFixed(1);
}
