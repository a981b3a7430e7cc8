import type { Column } from './spreadsheet/columns';

/** Identifies a row to the curator. */
export interface RowReference {
  /** Counted from 1, as a spreadsheet program shows it. */
  rowNumber: number;
  file: string;
}

/** Stops one row from being published. The message is shown to the curator, and states the cause and the remedy. */
export class RowError extends Error {
  constructor(
    readonly row: RowReference,
    readonly column: Column | undefined,
    message: string,
  ) {
    super(message);
  }
}

/** Collects the errors of a run, so that one failed row does not stop the others. */
export class RowErrorCollector {
  readonly errors: RowError[] = [];

  addError(error: RowError): void {
    this.errors.push(error);
  }

  /** Maps the items concurrently, in order, and omits those for which `mapItem` throws a `RowError`. */
  async mapRows<Item, Result>(items: Item[], mapItem: (item: Item) => Result | Promise<Result>): Promise<Result[]> {
    const results = await Promise.all(
      items.map(async (item): Promise<Result[]> => {
        try {
          return [await mapItem(item)];
        } catch (error) {
          if (!(error instanceof RowError)) throw error;
          this.addError(error);
          return [];
        }
      }),
    );
    return results.flat();
  }
}
