/** A piece of text and its position. Units are arbitrary but uniform on a page; y grows downward. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  /** The y of the vertical centre. */
  middle: number;
  /** The font size. */
  size: number;
  /** Equal for runs in the same font and size. Empty when the format does not tell. */
  style: string;
  /** From 0 to 1. Only OCR gives less than 1. */
  confidence: number;
  /** A table's rule follows the run, so the next one is in another cell however close it is. */
  endsCell?: boolean;
}

/** The runs at one height. `text` has a tab between spans. */
export interface Line extends TextRun {
  runs: TextRun[];
  /** The runs, merged wherever no more than a word space separates them. */
  spans: TextRun[];
}

export interface TableRow {
  /** One for each column, with a newline between paragraphs. */
  cells: string[];
  /** The lowest confidence in each cell. */
  confidences: number[];
  /** The text beside the time spans several columns, so it belongs to none of them. */
  hasMergedCell?: boolean;
  middle: number;
}

export type Block =
  | { kind: 'list'; lines: Line[] }
  | { kind: 'table'; rows: TableRow[] }
  /** Text beside a schedule, which has no rows. */
  | { kind: 'sidebar'; lines: Line[] }
  /** Schedules that are side by side. */
  | { kind: 'panels'; panels: Block[][] };
