const MEGABYTE = 1024 * 1024;

/** "45.2 MB" or "1.25 GB", counted as Windows counts them. Only an empty file reads as zero. */
export function formatSize(bytes: number): string {
  const megabytes = Math.max(bytes / MEGABYTE, bytes > 0 ? 0.1 : 0);
  const rounded = megabytes.toFixed(1);
  return Number(rounded) < 1024
    ? `${rounded} MB`
    : `${(megabytes / 1024).toFixed(2)} GB`;
}
