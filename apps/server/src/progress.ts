export interface Progress {
  stage: string;
  completedCount: number;
  /** 0 when the total is unknown. */
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;
