/** The npm package that a file belongs to, if any. */
export const packageOf = (file: string): string | undefined =>
  file.match(/.*node_modules[\\/]((@[^\\/]+[\\/])?[^\\/]+)/)?.[1];
