/** The traces imported from one zip archive. */
export interface Batch {
  id: string;
  name: string;
  /** Unix time in milliseconds. */
  createdAt: number;
}
